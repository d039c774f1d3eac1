import { View } from 'react-native'

import { Button } from '../button'
import { Dialog } from '../dialog'
import { ProgressLine } from '../progress-line'
import { Text } from '../text'

export const Progress = ({ title, detail, fraction, canCancel, isCancelling, onCancel }) => (
  <Dialog title={title} buttons={canCancel && <Button label='Cancel' disabled={isCancelling} onPress={onCancel} />}>
    <View accessible role='progressbar' aria-label={title} aria-valuemin={0} aria-valuemax={100} aria-valuenow={Math.round(fraction * 100)}>
      <ProgressLine fraction={fraction} />
    </View>
    <Text variant='meta'>{isCancelling ? 'Cancelling…' : detail || ' '}</Text>
  </Dialog>
)
