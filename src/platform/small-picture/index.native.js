import { Image } from 'react-native'

// iOS decodes a picture at the size of its view, and Android does when told to.
export const SmallPicture = ({ uri, size }) => <Image source={{ uri }} resizeMethod='resize' style={{ width: size, height: size }} />
