export { getLinkType } from './lib/links';
export { parseCoordinates, parseEasternAlternative } from './lib/parse-coordinates';
