import { clampSeekTarget } from './clampSeekTarget'

it.each([
  { targetSec: 83, durationSec: 600, expectedSec: 83 },
  { targetSec: -10, durationSec: 600, expectedSec: 0 },
  { targetSec: 600, durationSec: 600, expectedSec: 599 },
  { targetSec: 15, durationSec: 0.5, expectedSec: 0 },
  { targetSec: 9000, durationSec: null, expectedSec: 9000 },
])(
  'clamps $targetSec to $expectedSec when durationSec is $durationSec',
  ({ targetSec, durationSec, expectedSec }) => {
    expect(clampSeekTarget(targetSec, durationSec)).toBe(expectedSec)
  }
)
