import type {ReactNode} from 'react';
import {EmptyState} from './EmptyState';

interface ErrorStateProps {
  message: string;
  onRetry: () => void;
  children?: ReactNode;
}

export const ErrorState = ({message, onRetry, children}: ErrorStateProps) => (
  <EmptyState
    icon="cloud-alert-outline"
    title="That didn't load"
    message={message}
    action={{label: 'Try again', onPress: onRetry}}>
    {children}
  </EmptyState>
);
