import { Camera } from 'expo-camera'
import { Linking } from 'react-native'

import type { PermissionService } from '@/services/permissionService'

const PERMISSION_METHODS = {
  camera: { get: Camera.getCameraPermissionsAsync, request: Camera.requestCameraPermissionsAsync },
  microphone: {
    get: Camera.getMicrophonePermissionsAsync,
    request: Camera.requestMicrophonePermissionsAsync
  }
}

export const expoPermissionService: PermissionService = {
  getStatus: async (name) => (await PERMISSION_METHODS[name].get()).status,
  async requestPermission(name) {
    // On Android every request pauses the activity, and with it a running AR session.
    if ((await PERMISSION_METHODS[name].get()).granted) return 'granted'
    return (await PERMISSION_METHODS[name].request()).status
  },
  openSettings: () => Linking.openSettings()
}
