import {StyleSheet, Text} from 'react-native';
import type {TextProps} from 'react-native';
import type {Colour} from '../utils/colours';
import {fontGrowth, fonts} from '../utils/fonts';
import {textSize} from '../utils/sizes';
import {usePalette} from '../utils/theme';

interface TxtProps extends TextProps {
  variant?: keyof typeof variants;
  colour?: Colour;
  centred?: boolean;
  /** In a shape that cannot grow with the system's text size. */
  fitted?: boolean;
}

export const Txt = ({
  variant = 'body',
  colour = 'text',
  centred,
  fitted,
  style,
  ...text
}: TxtProps) => {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={fitted ? fontGrowth.fitted : fontGrowth.free}
      {...text}
      style={[
        variants[variant],
        {color: palette[colour]},
        centred && styles.centred,
        style,
      ]}
    />
  );
};

const face = (fontFamily: string, fontSize: number) => ({
  fontFamily,
  fontSize,
  lineHeight: Math.round(fontSize * 1.4),
});

const variants = StyleSheet.create({
  display: face(fonts.bold, textSize.display),
  title: face(fonts.bold, textSize.title),
  heading: face(fonts.semiBold, textSize.heading),
  strong: face(fonts.semiBold, textSize.body),
  body: face(fonts.regular, textSize.body),
  label: face(fonts.semiBold, textSize.caption),
  caption: face(fonts.regular, textSize.caption),
});

const styles = StyleSheet.create({centred: {textAlign: 'center'}});
