import { Linking } from 'react-native'

import { refusal } from '@core/utils/errors'

export const links = {
  async open (url) {
    try {
      await Linking.openURL(url)
    } catch {
      throw refusal('No app on this phone can open this link')
    }
  }
}
