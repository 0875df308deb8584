import {sundayOf} from '@workout-partner/domain';
import type {Ref} from 'react';
import Svg, {Circle, G, Rect, Text} from 'react-native-svg';
import {lightPalette as palette} from '../../utils/colours';
import {weekWording} from '../../utils/dateWording';
import {fonts} from '../../utils/fonts';
import {fitName} from './fitName';
import {verdictWording} from './summaryWording';
import type {Result, Week} from './summaryWording';

const EDGE = 360;
const MIDDLE = EDGE / 2;
const NAME_WIDTH = 152;
const TRACK = {r: 45, strokeWidth: 14, fill: 'none'};
const TRACK_LENGTH = 2 * Math.PI * TRACK.r;

const TYPE = {
  // iOS takes the first family, and needs the weight too. A browser exports without the page's fonts.
  fontFamily: `${fonts.bold}, sans-serif`,
  fontWeight: 'bold',
  textAnchor: 'middle',
} as const;

interface MemberResultProps {
  result: Result;
  settled: boolean;
  colour: string;
  x: number;
}

const MemberResult = ({result, settled, colour, x}: MemberResultProps) => {
  const name = fitName(result.displayName, NAME_WIDTH);
  const filled = TRACK_LENGTH * Math.min(result.done / result.goal, 1);
  return (
    <G transform={`translate(${x} 150)`}>
      <Circle r={58} fill={palette.card} />
      <Circle {...TRACK} stroke={colour} strokeOpacity={0.2} />
      {filled > 0 && (
        <Circle
          {...TRACK}
          stroke={colour}
          strokeLinecap="round"
          strokeDasharray={[filled, TRACK_LENGTH]}
          transform="rotate(-90)"
        />
      )}
      <Circle r={35} fill={palette.header} />
      <Text {...TYPE} y={9} fontSize={25} fill={palette.onFill}>
        {`${result.done}/${result.goal}`}
      </Text>
      <Text {...TYPE} y={84} fontSize={name.fontSize} fill={palette.text}>
        {name.text}
      </Text>
      <Text
        {...TYPE}
        y={105}
        fontSize={13}
        fill={result.met ? palette.success : palette.muted}>
        {verdictWording(result.met) + (result.met || settled ? '' : ' so far')}
      </Text>
    </G>
  );
};

interface StickerProps {
  week: Week;
  size: number;
  ref?: Ref<Svg>;
}

/** Always in the light palette: it is looked at on other people's phones. */
export const Sticker = ({week, size, ref}: StickerProps) => {
  const {isoWeek, mine, theirs, settled, streakWeeks} = week;
  return (
    <Svg ref={ref} width={size} height={size} viewBox={`0 0 ${EDGE} ${EDGE}`}>
      <Rect width={EDGE} height={EDGE} rx={36} fill={palette.action} />
      <Text {...TYPE} x={MIDDLE} y={42} fontSize={13} fill={palette.onFill}>
        WORKOUT PARTNER
      </Text>
      <Text {...TYPE} x={MIDDLE} y={72} fontSize={24} fill={palette.onFill}>
        {`${weekWording(isoWeek)} ${sundayOf(isoWeek).slice(0, 4)}`}
      </Text>
      <Rect
        x={10}
        y={150}
        width={EDGE - 20}
        height={200}
        rx={27}
        fill={palette.card}
      />
      <MemberResult
        result={mine}
        settled={settled}
        colour={palette.me}
        x={98}
      />
      <MemberResult
        result={theirs}
        settled={settled}
        colour={palette.partner}
        x={EDGE - 98}
      />
      <Rect
        x={70}
        y={284}
        width={EDGE - 140}
        height={44}
        rx={22}
        fill={palette.header}
      />
      <Text {...TYPE} x={MIDDLE} y={312} fontSize={17} fill={palette.onFill}>
        {streakWeeks > 0 ? `${streakWeeks}-week streak` : 'We go again'}
      </Text>
    </Svg>
  );
};
