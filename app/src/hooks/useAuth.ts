import {engine} from '../core/store';
import {useAppSelector} from './useStore';

export const useAuth = () => ({
  ...useAppSelector(state => state.auth),
  ...engine.account,
});
