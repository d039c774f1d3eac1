import { useEffect } from 'react'
import { AccessibilityInfo, Platform } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { getNotice, noticeActions } from '@core/notices'

import { shieldLastTap } from '../tap-shield'
import { SnackbarView } from './snackbar'

export function Snackbar () {
  const dispatch = useDispatch()
  const notice = useSelector(getNotice)

  // iOS has no live regions.
  useEffect(() => {
    if (notice && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(notice.message)
  }, [notice])

  function accept () {
    shieldLastTap()
    dispatch(noticeActions.closed({ wasPressed: true }))
  }

  return <SnackbarView notice={notice} onAction={accept} />
}
