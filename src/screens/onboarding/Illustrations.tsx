import { Fragment, type ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import Svg, { Circle, G, Line, Path, Rect, Text, type TextProps } from "react-native-svg";

import type { ColorName } from "../../theme/colors";
import { useThemeColors } from "../../theme/useThemeColors";

const SMALL_SCREEN_HEIGHT = 700;

function Canvas({ children }: { children: ReactNode }) {
  const { height } = useWindowDimensions();
  return (
    <Svg width="100%" height={height < SMALL_SCREEN_HEIGHT ? 200 : 320} viewBox="0 0 340 300">
      {children}
    </Svg>
  );
}

function Label({ tone = "primary", ...props }: TextProps & { tone?: ColorName }) {
  return (
    <Text
      fill={useThemeColors()[tone]}
      fontFamily="System, system-ui"
      fontSize={16}
      fontWeight="600"
      {...props}
    />
  );
}

function Pill({
  x,
  y,
  width,
  label,
  tone,
  fill,
}: {
  x: number;
  y: number;
  width: number;
  label: string;
  tone: ColorName;
  fill: ColorName;
}) {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Rect width={width} height={30} rx={15} fill={useThemeColors()[fill]} />
      <Label x={width / 2} y={20} fontSize={13} textAnchor="middle" tone={tone}>
        {label}
      </Label>
    </G>
  );
}

function Marker({ x, y, isLast }: { x: number; y: number; isLast: boolean }) {
  const colors = useThemeColors();
  return isLast ? (
    <Circle
      cx={x}
      cy={y}
      r={10.5}
      fill={colors.accent}
      stroke={colors["accent-tint"]}
      strokeWidth={5}
    />
  ) : (
    <Circle cx={x} cy={y} r={6.5} fill={colors.canvas} stroke={colors.primary} strokeWidth={3} />
  );
}

const STOPS = [
  { name: "Home", time: "8:05 AM", leg: { distance: "4.5 mi", tag: "Personal", tone: "personal" } },
  { name: "Office", time: "8:20 AM", leg: { distance: "7.4 mi", tag: "Business", tone: "accent" } },
  { name: "Client", time: "10:40 AM", leg: null },
] as const;

export function ChainIllustration() {
  const colors = useThemeColors();
  return (
    <Canvas>
      {STOPS.map(({ name, time, leg }, index) => (
        <G key={name} transform={`translate(0 ${44 + index * 106})`}>
          <Marker x={38} y={0} isLast={leg === null} />
          <Label x={62} y={6} fontSize={17}>
            {name}
          </Label>
          <Label x={312} y={5} fontSize={13} fontWeight="400" textAnchor="end" tone="secondary">
            {time}
          </Label>
          {leg && (
            <>
              <Line
                x1={38}
                x2={38}
                y1={16}
                y2={89}
                stroke={colors[leg.tone]}
                strokeWidth={3}
                strokeLinecap="round"
              />
              <Rect
                x={62}
                y={26}
                width={250}
                height={54}
                rx={16}
                fill={colors.canvas}
                stroke={colors.line}
              />
              <Label x={78} y={60} fontSize={19} fontWeight="700">
                {leg.distance}
              </Label>
              <Pill
                x={212}
                y={38}
                width={88}
                label={leg.tag}
                tone={leg.tone}
                fill={`${leg.tone}-tint`}
              />
            </>
          )}
        </G>
      ))}
    </Canvas>
  );
}

const STREET_OFFSETS = Array.from({ length: 18 }, (_, index) => index * 40 - 150);
const ROUTE_STROKE = { fill: "none", strokeLinecap: "round", strokeLinejoin: "round" } as const;

export function RoutesIllustration() {
  const colors = useThemeColors();
  return (
    <Canvas>
      {STREET_OFFSETS.map((offset) => (
        <Path
          key={offset}
          d={`M${offset} -50V350M-200 ${offset + 20}H540`}
          stroke={colors.line}
          strokeWidth={2}
        />
      ))}
      <Path
        d="M50 230V70H210V30H290V70"
        {...ROUTE_STROKE}
        stroke={colors.tertiary}
        strokeWidth={4}
      />
      <Path d="M50 230V270H290V70" {...ROUTE_STROKE} stroke={colors.tertiary} strokeWidth={4} />
      <Path
        d="M50 230H90L170 150H210L290 70"
        {...ROUTE_STROKE}
        stroke={colors.accent}
        strokeWidth={7}
      />
      <Marker x={50} y={230} isLast={false} />
      <Marker x={290} y={70} isLast />
      <Pill x={92} y={55} width={68} label="9.4 mi" tone="primary" fill="line" />
      <Pill x={256} y={185} width={68} label="9.6 mi" tone="primary" fill="line" />
      <Pill x={146} y={135} width={68} label="7.4 mi" tone="on-accent" fill="accent" />
    </Canvas>
  );
}

/** Business and personal bar heights, January to December. */
const BAR_HEIGHTS = [
  [62, 14],
  [70, 22],
  [88, 14],
  [80, 20],
  [96, 12],
  [108, 18],
  [76, 26],
  [92, 14],
  [86, 16],
  [104, 12],
  [84, 18],
  [98, 14],
] as const;
const BAR_BASELINE = 252;

export function ReportIllustration() {
  const colors = useThemeColors();
  return (
    <Canvas>
      <Label
        x={170}
        y={46}
        fontSize={11}
        fontWeight="700"
        letterSpacing={0.7}
        textAnchor="middle"
        tone="tertiary"
      >
        A YEAR’S DEDUCTION
      </Label>
      <Label x={170} y={92} fontSize={42} fontWeight="800" textAnchor="middle">
        $7,390.00
      </Label>
      {BAR_HEIGHTS.map(([businessHeight, personalHeight], index) => {
        const x = 25 + index * 25;
        const businessY = BAR_BASELINE - businessHeight;
        return (
          <Fragment key={index}>
            <Rect
              x={x}
              y={businessY - personalHeight - 2}
              width={15}
              height={personalHeight}
              rx={5}
              fill={colors.personal}
            />
            <Rect
              x={x}
              y={businessY}
              width={15}
              height={businessHeight}
              rx={5}
              fill={colors.accent}
            />
            <Label
              x={x + 7.5}
              y={BAR_BASELINE + 20}
              fontSize={11}
              fontWeight="400"
              textAnchor="middle"
              tone="secondary"
            >
              {"JFMAMJJASOND"[index]}
            </Label>
          </Fragment>
        );
      })}
    </Canvas>
  );
}
