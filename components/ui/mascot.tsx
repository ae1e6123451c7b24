import { useId } from "react";
import { View } from "react-native";
import Svg, {
  Circle,
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Stop,
} from "react-native-svg";

/** The drawing of assets/mascot.svg. `isGlowing={false}` is for empty and error states. */
export function Mascot({ size, isGlowing = true }: { size: number; isGlowing?: boolean }) {
  const id = useId().replace(/\W/g, "");
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 200 200">
        <Defs>
          <RadialGradient id={`${id}glow`}>
            <Stop offset="0" stopColor="#FBBF24" stopOpacity={0.7} />
            <Stop offset="1" stopColor="#FBBF24" stopOpacity={0} />
          </RadialGradient>
          <LinearGradient id={`${id}abdomen`} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={isGlowing ? "#FDE68A" : "#E0E7FF"} />
            <Stop offset="1" stopColor={isGlowing ? "#F59E0B" : "#A5B4FC"} />
          </LinearGradient>
        </Defs>
        {isGlowing && <Circle cx={100} cy={134} r={66} fill={`url(#${id}glow)`} />}
        <G fill="#C7D2FE" opacity={0.9}>
          <Ellipse cx={56} cy={106} rx={38} ry={19} transform="rotate(-32 56 106)" />
          <Ellipse cx={144} cy={106} rx={38} ry={19} transform="rotate(32 144 106)" />
        </G>
        <Ellipse cx={100} cy={132} rx={31} ry={37} fill={`url(#${id}abdomen)`} />
        <G fill="none" strokeLinecap="round">
          <Path
            d="M71 128q29 12 58 0M74 146q26 11 52 0"
            stroke={isGlowing ? "#D97706" : "#6366F1"}
            strokeOpacity={0.45}
            strokeWidth={3}
          />
          <Path d="M86 46q-4-18-18-23M114 46q4-18 18-23" stroke="#818CF8" strokeWidth={4.5} />
        </G>
        <G fill={isGlowing ? "#FBBF24" : "#A5B4FC"}>
          <Circle cx={66} cy={22} r={6} />
          <Circle cx={134} cy={22} r={6} />
        </G>
        <Ellipse cx={100} cy={76} rx={38} ry={34} fill="#6366F1" />
        <Circle cx={85} cy={73} r={11.5} fill="#FFFFFF" />
        <Circle cx={115} cy={73} r={11.5} fill="#FFFFFF" />
        <Circle cx={87} cy={74} r={6} fill="#1E1B4B" />
        <Circle cx={113} cy={74} r={6} fill="#1E1B4B" />
        <Circle cx={89} cy={71.5} r={2} fill="#FFFFFF" />
        <Circle cx={115} cy={71.5} r={2} fill="#FFFFFF" />
        <Path
          d={isGlowing ? "M92 93q8 7 16 0" : "M94 96h12"}
          stroke="#FFFFFF"
          strokeWidth={3.5}
          fill="none"
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
