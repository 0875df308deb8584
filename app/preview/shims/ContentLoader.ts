export {default} from 'react-content-loader';
export {Rect} from 'react-native-svg';
