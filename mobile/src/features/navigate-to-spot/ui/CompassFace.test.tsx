import { render, screen } from '@testing-library/react-native';
import { Animated, View } from 'react-native';
import { CompassNeedle } from './CompassFace';

afterEach(() => jest.restoreAllMocks());

/** Returns the angle that the needle animates to after each of `headings`. */
function getNeedleAngles(bearingDegrees: number, headings: number[]) {
  const timing = jest.spyOn(Animated, 'timing');
  render(<View />);
  for (const headingDegrees of headings)
    screen.rerender(
      <CompassNeedle headingDegrees={headingDegrees} bearingDegrees={bearingDegrees} />,
    );
  return timing.mock.calls.map(([, { toValue }]) => toValue);
}

it('stays near north while the heading crosses it', () => {
  expect(getNeedleAngles(0, [358, 2, 359, 361, -3])).toEqual([2, -2, 1, -1, 3]);
});

it('does not spin round while the target crosses straight behind', () => {
  expect(getNeedleAngles(180, [2, 358, 1])).toEqual([178, 182, 179]);
});

it('points 15° left at a target due north when the true heading is 15°', () => {
  expect(getNeedleAngles(0, [15])).toEqual([-15]);
});
