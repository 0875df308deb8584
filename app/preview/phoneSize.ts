import {Dimensions} from 'react-native';

// Sizes scale with the window as it is at launch. In a desktop window, that is the column the phone is drawn in.
const {clientWidth} = document.getElementById('phone')!;
Dimensions.get('window').width = clientWidth;
