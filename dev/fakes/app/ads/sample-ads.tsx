import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

const FILL_PROPS = {
  'aria-hidden': true,
  width: '100%',
  height: '100%',
  preserveAspectRatio: 'xMidYMid slice',
  style: { position: 'absolute' },
} as const;

function Pine({ x, y, scale, fill }: { x: number; y: number; scale: number; fill: string }) {
  return (
    <Path
      transform={`translate(${x} ${y}) scale(${scale})`}
      d="M0 -120 L24 -78 H12 L36 -42 H20 L46 -8 H6 V8 H-6 V-8 H-46 L-20 -42 H-36 L-12 -78 H-24 Z"
      fill={fill}
    />
  );
}

function BasketArtwork() {
  return (
    <Svg viewBox="0 0 44 44" {...FILL_PROPS}>
      <Rect width={44} height={44} fill="#2F6B45" />
      <Path d="M12 22 C12 5 32 5 32 22" fill="none" stroke="#F7C98B" strokeWidth={2.5} />
      <Path d="M8 21 H36 L32 36 H12 Z" fill="#F0A04B" />
      <Path d="M10 26 H34 M11 31 H33 M17 22 V36 M22 22 V36 M27 22 V36" stroke="#C96F26" />
      <Rect x={6} y={19} width={32} height={4} rx={2} fill="#F7C98B" />
    </Svg>
  );
}

function BootArtwork() {
  return (
    <Svg viewBox="0 0 360 640" {...FILL_PROPS}>
      <Rect width={360} height={640} fill="#CFE6DD" />
      <Circle cx={262} cy={168} r={50} fill="#FFF6E6" />
      <Path d="M0 290 L86 180 L160 262 L226 206 L360 320 V640 H0 Z" fill="#9DC4B3" />
      <Pine x={34} y={420} scale={1.6} fill="#5F8C69" />
      <Pine x={332} y={420} scale={1.8} fill="#5F8C69" />
      <Pine x={268} y={410} scale={1} fill="#78A585" />
      <Path d="M0 424 Q180 380 360 424 V640 H0 Z" fill="#2F6B45" />
      <Path d="M0 560 Q150 505 360 548 V640 H0 Z" fill="#245437" />
      <Ellipse cx={184} cy={462} rx={130} ry={14} fill="#1D452D" />
      <G transform="translate(72 256)">
        <Path
          d="M10 16 H96 Q102 86 150 104 L192 118 Q222 130 222 172 H4 Q-2 130 12 96 Z"
          fill="#C96F26"
        />
        <Path d="M178 113 L192 118 Q222 130 222 172 H166 Q162 138 178 113 Z" fill="#A8571A" />
        <Path d="M9 104 Q58 112 62 172 H4 Q-1 134 9 104 Z" fill="#A8571A" />
        <Rect x={2} y={0} width={100} height={26} rx={13} fill="#452929" />
        <Path
          d="M82 48 L104 44 M90 74 L112 64 M106 98 L124 82 M128 114 L142 96"
          stroke="#FFE8C4"
          strokeWidth={7}
          strokeLinecap="round"
        />
        <Rect x={-2} y={168} width={228} height={12} rx={6} fill="#FFE8C4" />
        <Path d="M0 180 H224 Q224 202 204 202 H92 L80 192 H62 V202 H4 Z" fill="#2C2423" />
      </G>
    </Svg>
  );
}

function CabinArtwork() {
  return (
    <Svg viewBox="0 0 360 640" {...FILL_PROPS}>
      <Rect width={360} height={640} fill="#2B3A55" />
      <Circle cx={274} cy={170} r={30} fill="#FFE8C4" />
      <Path
        d="M48 130 h.1 M120 96 h.1 M176 160 h.1 M84 196 h.1 M320 104 h.1 M222 84 h.1"
        stroke="#FFE8C4"
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Path d="M0 330 L96 220 L176 304 L250 244 L360 340 V640 H0 Z" fill="#44587A" />
      <Pine x={32} y={452} scale={1.6} fill="#1D3A36" />
      <Pine x={332} y={452} scale={1.4} fill="#1D3A36" />
      <Path d="M0 452 Q180 416 360 452 V640 H0 Z" fill="#16292A" />
      <Path d="M160 456 H200 L252 640 H108 Z" fill="#3A4436" />
      <Path d="M180 268 L276 458 H84 Z" fill="#8A5F2B" />
      <Path d="M180 318 L206 370 H154 Z" fill="#FFCF87" />
      <Rect x={158} y={390} width={44} height={68} fill="#FFCF87" />
      <Path d="M180 318 V458 M158 420 H202" stroke="#8A5F2B" strokeWidth={4} />
      <Path
        d="M80 458 L180 262 L280 458"
        fill="none"
        stroke="#452929"
        strokeWidth={14}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

/** The advertisers are fictional. */
export const SAMPLE_ADS = {
  banner: {
    advertiser: 'Osier & Oak',
    headline: 'Willow baskets, woven by hand',
    linkUrl: 'https://baskets.example/',
    Artwork: BasketArtwork,
  },
  video: {
    advertiser: 'Ridgeway Boots',
    headline: 'Dry feet from dawn to dusk',
    linkUrl: 'https://boots.example/',
    Artwork: BootArtwork,
  },
  app_open: {
    advertiser: 'Larch Lodge Cabins',
    headline: 'Wake up in the forest',
    linkUrl: 'https://cabins.example/',
    Artwork: CabinArtwork,
  },
};
