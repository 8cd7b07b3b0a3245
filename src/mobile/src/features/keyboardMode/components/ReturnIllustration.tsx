import type { ReactElement } from 'react'
import { Circle, G, Path } from 'react-native-svg'
import { useColors } from '@/components/colors'
import { PhoneIllustration } from '@/features/onboarding/components/PhoneIllustration'

/** The swipe along a phone's bottom edge that returns to the previous app. */
export function ReturnIllustration(): ReactElement {
  const colors = useColors()
  return (
    <PhoneIllustration>
      <G
        transform="translate(68 244)"
        fill="none"
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d="M0 0h84" stroke={colors.primary} strokeWidth={47} />
        <Path d="M0 0h84" stroke={colors.primarySubtle} strokeWidth={44} />
        <Path
          d="M2 -6l6 6l-6 6M22 -6l6 6l-6 6M42 -6l6 6l-6 6"
          stroke={colors.primary}
        />
        <Circle cx={84} r={18} fill={colors.primary} />
        <Path d="M77 0h14m-6 -6l6 6l-6 6" stroke={colors.onPrimary} />
      </G>
    </PhoneIllustration>
  )
}
