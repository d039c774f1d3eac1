import { setStringAsync } from 'expo-clipboard'

import { refusal } from '@core/utils/errors'

export const clipboard = {
  async copy (text) {
    if (!await setStringAsync(text)) throw refusal('The clipboard is not available')
  }
}
