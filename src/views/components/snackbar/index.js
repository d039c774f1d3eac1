import { useEffect } from 'react'
import { AccessibilityInfo, Platform } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { getNotice, noticeActions } from '@core/notices'

import { SnackbarView } from './snackbar'

export function Snackbar () {
  const dispatch = useDispatch()
  const notice = useSelector(getNotice)

  // iOS has no live regions.
  useEffect(() => {
    if (notice && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(notice.message)
  }, [notice])

  return <SnackbarView notice={notice} onAction={() => dispatch(noticeActions.closed({ wasPressed: true }))} />
}
