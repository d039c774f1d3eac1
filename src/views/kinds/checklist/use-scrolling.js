import { useEffect, useMemo, useRef, useState } from 'react'
import { useSelector } from 'react-redux'

import { getCursor, getRowLookup, getRows, getSession } from '@core/checklists'

import { useControls } from './controls'
import { createRowHeights, LINE_ROW } from './row-heights'

// Rows that are drawn after a jump correct their estimated heights, so the target is followed for this long.
const SETTLING_MS = 1000

function createScroller (list, select, onScroll) {
  const heights = createRowHeights(row => select(getRowLookup)(row)?.text ?? '')
  const port = { top: 0, height: 0 }
  let target = null

  function follow () {
    if (!target || !port.height) return
    target.until ??= Date.now() + SETTLING_MS
    const rows = select(getRows)
    const index = rows.indexOf(target.entryId)
    if (index < 0 || Date.now() > target.until) return
    const { offset, length } = heights.layoutOf(rows, index)
    const margin = Math.max(0, target.isCentred ? (port.height - length) / 2 : Math.min(LINE_ROW / 2, (port.height - length) / 2))
    const bounds = [offset - margin, offset + length + margin - port.height]
    // A row that is taller than the screen may show any part of itself.
    const top = Math.max(0, Math.min(Math.max(port.top, Math.min(...bounds)), Math.max(...bounds)))
    if (Math.abs(top - port.top) >= 1) list.current?.scrollToOffset({ offset: top, animated: false })
  }

  function reveal (entryId, { isCentred = false } = {}) {
    target = entryId ? { entryId, isCentred } : null
    follow()
  }

  return {
    reveal,
    onRowLayout (row, height) {
      if (!heights.record(row, height)) return
      if (row === select(getCursor)?.entryId) reveal(row)
      else follow()
    },
    listProps: {
      getItemLayout: heights.layoutOf,
      onContentSizeChange: follow,
      onScrollOffsetChange (top) {
        port.top = top
        if (top > 0) onScroll()
      },
      onTouchMove: () => reveal(null),
      onWheel: () => reveal(null),
      // The list shrinks when the keyboard opens.
      onContainerLayout ({ layout }) {
        port.height = layout.height
        if (select(getCursor)) reveal(select(getCursor).entryId)
        else follow()
      }
    }
  }
}

// Keeps the entry that is edited, moved, restored or found in view.
export function useScrolling (foundId) {
  const { id, select } = useControls()
  const list = useRef(null)
  const [hasScrolled, setHasScrolled] = useState(false)
  const scroller = useMemo(() => createScroller(list, select, () => setHasScrolled(true)), [select])
  const cursor = useSelector(state => getCursor(state, id))
  const spotlight = useSelector(state => getSession(state, id).spotlight)

  useEffect(() => { if (cursor) scroller.reveal(cursor.entryId) }, [cursor, scroller])
  useEffect(() => { if (spotlight) scroller.reveal(spotlight.entryId) }, [spotlight, scroller])
  useEffect(() => { if (foundId) scroller.reveal(foundId, { isCentred: true }) }, [foundId, scroller])

  return { list, hasScrolled, ...scroller }
}
