import {previewRecord} from './previewRecord.web';
import type {Widget, WidgetSnapshot} from './widget.types';

// A browser has no home screen, so the snapshot is only kept where it can be read.
export const widget: Widget = {
  show: previewRecord<WidgetSnapshot>('widget').write,
};
