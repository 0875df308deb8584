import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card, Txt} from '../../components';
import {radius, space} from '../../utils/sizes';
import {themedStyles} from '../../utils/theme';

interface ForfeitCardProps {
  title: string;
  text: string;
  note: string;
  children?: ReactNode;
}

export const ForfeitCard = ({
  title,
  text,
  note,
  children,
}: ForfeitCardProps) => {
  const styles = useStyles();
  return (
    <Card title={title}>
      <View style={styles.well}>
        <Txt variant="heading" colour="link" centred>
          {text}
        </Txt>
      </View>
      <Txt colour="muted">{note}</Txt>
      {children}
    </Card>
  );
};

const useStyles = themedStyles(palette =>
  StyleSheet.create({
    well: {
      padding: space.lg,
      borderRadius: radius.tile,
      backgroundColor: palette.well,
    },
  }),
);
