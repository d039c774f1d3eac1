import { useEffect, useRef } from 'react'

import { colors, TARGET } from '@styles'

// The page's style sheet draws the track and the thumb from these.
const STYLE = { flex: 1, minWidth: 0, height: TARGET, margin: 0, color: colors.accent, '--rest': colors.outline }

// The browser's own slider, which unlike the phone library's web version works with a keyboard. Values are whole numbers.
export function Slider ({ label, valueText, value, max, onSlide, onRelease }) {
  const input = useRef(null)
  // React's onChange fires during the drag, and the browser's at its end.
  useEffect(() => { input.current.onchange = ({ target }) => onRelease(target.valueAsNumber) })
  return (
    <input
      ref={input}
      type='range'
      aria-label={label}
      aria-valuetext={valueText}
      max={max}
      value={value}
      style={{ ...STYLE, '--played': `${max && 100 * value / max}%` }}
      onInput={({ target }) => onSlide(target.valueAsNumber)}
    />
  )
}
