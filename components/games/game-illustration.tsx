import { View } from "react-native";
import Svg, { Circle, G, Line, Path, Rect, Text } from "react-native-svg";

import { GAME_STYLES } from "@/components/games/game-styles";
import { useTheme } from "@/hooks/use-theme";
import type { GameType } from "@/lib/games/schedule";
import { fontFamilies, tileColors } from "@/theme.config";

const SIZE = 72;
const CELL_SIZE = 24;

interface ArtworkProps {
  color: string;
}

function Letter({ x, y, letter }: { x: number; y: number; letter: string }) {
  const { colors } = useTheme();
  return (
    <Text
      x={x}
      y={y + 5}
      textAnchor="middle"
      fontFamily={fontFamilies.extrabold}
      fontSize={14}
      fill={colors.foreground}
    >
      {letter}
    </Text>
  );
}

function Tile({ x, y, letter, color }: ArtworkProps & { x: number; y: number; letter: string }) {
  const { colors } = useTheme();
  const frame = { x: x - 10.5, y: y - 10.5, width: 21, height: 21, rx: 5 };
  return (
    <>
      <Rect {...frame} fill={colors.background} stroke={color} strokeWidth={1.5} />
      <Letter x={x} y={y} letter={letter} />
    </>
  );
}

/** The center of a cell in a grid of three by three. */
function getCellCenter(index: number): { x: number; y: number } {
  return { x: ((index % 3) + 0.5) * CELL_SIZE, y: (Math.floor(index / 3) + 0.5) * CELL_SIZE };
}

function CrosswordArtwork({ color }: ArtworkProps) {
  return [..."BUG  ISET"].map((letter, index) => {
    const { x, y } = getCellCenter(index);
    return letter === " " ? (
      <Rect key={index} x={x - 11} y={y - 11} width={22} height={22} rx={5} fill={color} />
    ) : (
      <Tile key={index} x={x} y={y} letter={letter} color={color} />
    );
  });
}

function WordSearchArtwork({ color }: ArtworkProps) {
  return (
    <>
      <Line
        x1={12}
        y1={12}
        x2={60}
        y2={60}
        stroke={color}
        strokeOpacity={0.5}
        strokeWidth={22}
        strokeLinecap="round"
      />
      {[..."LRENOTDAG"].map((letter, index) => (
        <Letter key={index} {...getCellCenter(index)} letter={letter} />
      ))}
    </>
  );
}

function AnagramsArtwork({ color }: ArtworkProps) {
  const tiles = [
    { letter: "S", x: 20, y: 19, angle: -12 },
    { letter: "T", x: 53, y: 21, angle: 10 },
    { letter: "T", x: 19, y: 53, angle: 8 },
    { letter: "E", x: 52, y: 54, angle: -9 },
  ];
  return tiles.map(({ letter, x, y, angle }, index) => (
    <G key={index} transform={`translate(${x} ${y}) rotate(${angle}) scale(1.3)`}>
      <Tile x={0} y={0} letter={letter} color={color} />
    </G>
  ));
}

function QuizArtwork({ color }: ArtworkProps) {
  const { colors } = useTheme();
  return (
    <>
      {[12, 36, 60].map((y) => (
        <G key={y} opacity={y === 36 ? 1 : 0.35}>
          <Circle cx={12} cy={y} r={10} fill={color} />
          <Rect x={28} y={y - 4} width={y === 36 ? 42 : 32} height={8} rx={4} fill={color} />
        </G>
      ))}
      <Path
        d="M7.5 36l3 3.5 6-7"
        fill="none"
        stroke={colors.white}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}

const ARTWORKS = {
  crossword: CrosswordArtwork,
  wordSearch: WordSearchArtwork,
  anagrams: AnagramsArtwork,
  quiz: QuizArtwork,
};

export function GameIllustration({ type }: { type: GameType }) {
  const Artwork = ARTWORKS[type];
  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE}>
        <Artwork color={tileColors[GAME_STYLES[type].color]} />
      </Svg>
    </View>
  );
}
