// SVG fragments. Each mushroom stands on the origin and is about 300 units high.

export function repeatShape(shapeCount: number, drawShape: (index: number) => string): string {
  return Array.from({ length: shapeCount }, (_, index) => drawShape(index)).join('');
}

function drawEllipses(fill: string, ellipses: [x: number, y: number, rx: number, ry: number][]) {
  return ellipses
    .map(([x, y, rx, ry]) => `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}"/>`)
    .join('');
}

/** Draws gills that fan out from the top of the stem to the rim of the cap. */
function drawGills(stroke: string, stemY: number, rimY: number, rimRadius: number): string {
  return repeatShape(15, (index) => {
    const offset = index / 7 - 1;
    const curve = `M${offset * 28} ${stemY} Q${offset * 48} ${(stemY + rimY) / 2} ${offset * rimRadius} ${rimY}`;
    return `<path d="${curve}" fill="none" stroke="${stroke}" stroke-width="3.5" stroke-linecap="round"/>`;
  });
}

const milkCap = `
  <path d="M-40-140H40L35-12Q33 6 0 6T-35-12Z" fill="#F7C98B"/>
  <path d="M16-140H40L35-12Q33 4 10 6Q22-50 16-140Z" fill="#EBB068"/>
  ${drawEllipses('#DB8F45', [
    [-18, -84, 6, 11],
    [8, -58, 5, 9],
    [-12, -32, 4, 7],
  ])}
  <path d="M-176-222Q-84-176-40-118Q0-106 40-118Q84-176 176-222Z" fill="#F5A94F"/>
  ${drawGills('#D97F2B', -120, -222, 160)}
  ${drawEllipses('#D9772A', [[0, -228, 182, 50]])}
  ${drawEllipses('#EE8B2F', [[0, -236, 180, 48]])}
  <g fill="none" stroke="#F9B866" stroke-linecap="round">
    <ellipse cy="-237" rx="148" ry="36" stroke-width="6" stroke-dasharray="120 16 40 16"/>
    <ellipse cy="-236" rx="104" ry="24" stroke-width="6" stroke-dasharray="70 14 130 14"/>
  </g>
  ${drawEllipses('#C96F26', [[0, -234, 58, 13]])}`;

const pennyBun = `
  <path d="M-48-190C-56-130-92-84-82-34Q-74 8 0 8T82-34C92-84 56-130 48-190Z" fill="#F4E6CC"/>
  <path d="M22-190C34-120 72-50 26 6Q76 0 82-34C92-84 56-130 48-190Z" fill="#E2CBA4"/>
  <path d="M-26-150Q-34-110-46-84M-4-148V-96M18-150Q22-124 28-104M-22-84-26-56" fill="none"
    stroke="#D5B98C" stroke-width="4" stroke-linecap="round"/>
  ${drawEllipses('#E6CF8F', [[0, -188, 152, 28]])}
  <path d="M-166-204C-166-280-86-322 0-322S166-280 166-204Q166-184 138-187Q0-204-138-187Q-166-184-166-204Z" fill="#8A4F2B"/>
  <path d="M40-319C110-308 166-268 166-204Q166-184 138-187L104-191Q126-272 40-319Z" fill="#733F22"/>
  <path d="M-122-244Q-98-288-38-296" fill="none" stroke="#B27648" stroke-width="14" stroke-linecap="round"/>`;

const chanterelle = `
  <path d="M-150-226C-84-190-40-140-26-10Q-24 6 0 6T24-10C36-140 86-196 152-236Z" fill="#F8C440"/>
  ${drawGills('#E09E1F', -96, -232, 132)}
  <path d="M-160-236C-164-266-116-270-88-278S-30-272 4-282 74-280 102-280 170-266 160-240 112-222 84-210 26-214-6-206-70-214-98-210-156-212-160-236Z" fill="#FFD558"/>
  <path d="M-84-246Q-40-264 6-260T88-252Q50-230 0-230T-84-246Z" fill="#EFB030"/>`;

const flyAgaric = `
  <path d="M-24-220H24L31-52Q54-34 44-10T0 8-44-10-31-52Z" fill="#FBF4E6"/>
  <path d="M8-220H24L31-52Q54-34 44-10Q38 4 16 7Q28-24 14-50Z" fill="#E6D9C1"/>
  <path d="M-27-166H27L46-122Q22-112 0-120Q-24-110-46-122Z" fill="#FFFDF6"/>
  ${drawEllipses('#EBDCC0', [[0, -214, 146, 22]])}
  <path d="M-158-226C-142-300-72-336 0-336S142-300 158-226Q160-210 140-213Q0-232-140-213Q-160-210-158-226Z" fill="#D63A28"/>
  <path d="M36-333C96-324 144-288 158-226Q160-210 140-213L102-218Q102-290 36-333Z" fill="#B92D20"/>
  ${drawEllipses('#FFF6E6', [
    [-108, -250, 14, 9],
    [-62, -292, 17, 11],
    [-40, -248, 12, 8],
    [2, -314, 14, 7],
  ])}
  ${drawEllipses('#FFF6E6', [
    [16, -268, 19, 12],
    [70, -296, 12, 8],
    [74, -244, 11, 7],
    [122, -250, 11, 8],
  ])}`;

const parasol = `
  <path d="M-11-290H11L15-40Q34-24 26-6T0 6-26-6-15-40Z" fill="#E9D9BF"/>
  ${repeatShape(8, (index) => `<path d="M-12 ${-52 - index * 17}l8-5 8 5 8-5" fill="none" stroke="#9A7550" stroke-width="4"/>`)}
  <rect x="-26" y="-214" width="52" height="18" rx="9" fill="#FBF4E6"/>
  ${drawEllipses('#D9C5A5', [[0, -280, 160, 18]])}
  <path d="M-174-284Q-112-338-32-348Q0-378 32-348Q112-338 174-284Q168-276 150-280Q0-298-150-280Q-168-276-174-284Z" fill="#F6EBD7"/>
  <path d="M-36-347Q0-380 36-347Q0-334-36-347Z" fill="#7A5426"/>
  ${drawEllipses('#A9805A', [
    [-122, -300, 11, 4],
    [-82, -318, 12, 5],
    [-62, -300, 9, 4],
    [-36, -326, 11, 5],
    [-8, -308, 12, 5],
  ])}
  ${drawEllipses('#A9805A', [
    [24, -326, 10, 4],
    [52, -304, 11, 4],
    [72, -324, 10, 4],
    [114, -302, 12, 4],
  ])}`;

export const MUSHROOM_DRAWINGS = { milkCap, pennyBun, chanterelle, flyAgaric, parasol };
