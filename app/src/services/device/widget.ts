import NativeWidget from '../native/NativeWidget';
import type {Widget} from './widget.types';

export const widget: Widget = {
  show: snapshot => NativeWidget.show(JSON.stringify(snapshot)),
};
