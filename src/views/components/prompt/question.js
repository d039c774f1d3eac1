import { Button } from '../button'
import { Dialog } from '../dialog'
import { Text } from '../text'

export const Question = ({ title, message, choices, onAnswer }) => (
  <Dialog
    title={title}
    onClose={() => onAnswer(null)}
    buttons={choices.map(({ key, label }, index) => (
      <Button key={key} label={label} mode={index === choices.length - 1 ? 'contained' : 'text'} onPress={() => onAnswer(key)} />
    ))}
  >
    {Boolean(message) && <Text>{message}</Text>}
  </Dialog>
)
