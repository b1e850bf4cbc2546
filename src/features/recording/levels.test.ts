import { convertAmplitudeToLevel, resampleLevels } from './levels'

it.each([
  [0, 0],
  [0.01, 0.35],
  [1, 1],
])('converts the amplitude %p to the level %p', (amplitude, expectedLevel) => {
  expect(convertAmplitudeToLevel(amplitude)).toBe(expectedLevel)
})

it.each([
  [
    [0.1, 0.2, 0.3, 0.4],
    [0.1, 0.3],
  ],
  [
    [0.1, 0.2],
    [0.1, 0.1, 0.2, 0.2],
  ],
  [[], [0, 0]],
])('resamples %j to %j', (levels, expectedLevels) => {
  expect(resampleLevels(levels, expectedLevels.length)).toEqual(expectedLevels)
})
