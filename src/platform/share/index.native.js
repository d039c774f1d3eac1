import Share from 'react-native-share'

import { fileUrl } from '../files/disk'
import { afterSheetCloses } from './closing'

export const share = {
  // Android shares only from scratch/. The receiver may read the file after this resolves, so leave it in place.
  async sendFile (path, type) {
    await afterSheetCloses()
    await Share.open({ url: fileUrl(path), type, failOnCancel: false })
  }
}
