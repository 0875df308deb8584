import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {radius, sizes, space} from '../utils/sizes';
import {themedStyles} from '../utils/theme';
import {Card} from './Card';
import {Icon} from './Icon';
import type {IconName} from './Icon';
import {PillButton} from './PillButton';
import {Txt} from './Txt';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: {label: string; onPress: () => void; busy?: boolean};
  children?: ReactNode;
}

/** A card that says why there is nothing here, and what to do next. */
export const EmptyState = ({
  icon,
  title,
  message,
  action,
  children,
}: EmptyStateProps) => {
  const styles = useStyles();
  return (
    <Card>
      <View style={styles.disc}>
        <Icon name={icon} size={sizes.bigIcon} colour="link" />
      </View>
      <Txt role="heading" variant="heading" centred>
        {title}
      </Txt>
      {!!message && (
        <Txt colour="muted" centred>
          {message}
        </Txt>
      )}
      {action && <PillButton {...action} />}
      {children}
    </Card>
  );
};

const useStyles = themedStyles(palette =>
  StyleSheet.create({
    disc: {
      alignSelf: 'center',
      padding: space.lg,
      borderRadius: radius.pill,
      backgroundColor: palette.tint,
    },
  }),
);
