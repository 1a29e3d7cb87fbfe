// Takes a photo with the camera, or picks one from the library, ready to upload.
import * as ImagePicker from 'expo-image-picker';

export type PhotoSource = 'front' | 'back' | 'library';

export interface Photo {
  uri: string;
  file: Blob;
}

const OPTIONS: ImagePicker.ImagePickerOptions = {
  quality: 0.7,
  // Turns an iPhone's HEIC, which the server can't read, into JPEG.
  preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

export async function pickPhoto(source: PhotoSource): Promise<Photo | 'cancelled' | 'denied'> {
  if (source !== 'library' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) return 'denied';
  const { assets } = await (source === 'library'
    ? ImagePicker.launchImageLibraryAsync(OPTIONS)
    : ImagePicker.launchCameraAsync({ ...OPTIONS, cameraType: ImagePicker.CameraType[source] }));
  if (!assets?.[0]) return 'cancelled';
  const { uri, file, mimeType = 'image/jpeg' } = assets[0];
  // A browser gives a File. React Native's FormData takes a description of one in its place.
  return { uri, file: file ?? ({ uri, name: 'photo.jpg', type: mimeType } as unknown as Blob) };
}
