import { Platform } from 'react-native'
import Share from 'react-native-share'

import { fileUrl } from '../files/disk'

// iOS silently shows nothing while another sheet is closing.
const CLOSING_MS = Platform.select({ ios: 500, android: 0 })

export const share = {
  // Android shares only from scratch/. The receiver may read the file after this resolves, so leave it in place.
  async sendFile (path, type) {
    await new Promise(resolve => setTimeout(resolve, CLOSING_MS))
    await Share.open({ url: fileUrl(path), type, failOnCancel: false })
  }
}
