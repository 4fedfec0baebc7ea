import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.dishbell.staff';
const BRAND_COLOR = '#0A6FC0';
const SPLASH_COLOR = '#1B2A4A';
const CAMERA_REASON = 'Dishbell uses the camera to photograph dishes and to scan member and invite codes.';

const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;

const config: ExpoConfig = {
  name: 'Dishbell',
  slug: 'dishbell',
  scheme: 'dishbell',
  version: '1.0.0',
  icon: './assets/images/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // The share sheet's "Save Image" requires this text.
      NSPhotoLibraryAddUsageDescription: "Dishbell saves your store's QR codes to your photos when you ask it to.",
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // WRITE_EXTERNAL_STORAGE stays, because expo-image-picker needs it for the camera before Android 10.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.RECEIVE_BOOT_COMPLETED',
    ],
  },
  locales: {
    es: {
      ios: {
        NSCameraUsageDescription:
          'Dishbell usa la cámara para fotografiar platos y escanear códigos de socio y de invitación.',
        NSPhotoLibraryUsageDescription: 'Dishbell usa las fotos que elijas como imágenes de tus platos.',
        NSPhotoLibraryAddUsageDescription:
          'Dishbell guarda los códigos QR de tu local en tus fotos cuando se lo pides.',
        NSLocationWhenInUseUsageDescription:
          'Dishbell usa tu ubicación una vez, para fijar el centro de la zona de reparto de tu local.',
      },
    },
    'zh-Hans': {
      ios: {
        NSCameraUsageDescription: 'Dishbell 使用相机拍摄菜品，并扫描会员码和邀请码。',
        NSPhotoLibraryUsageDescription: 'Dishbell 将你选择的照片用作菜品图片。',
        NSPhotoLibraryAddUsageDescription: 'Dishbell 会按你的要求将门店二维码保存到照片。',
        NSLocationWhenInUseUsageDescription: 'Dishbell 仅使用一次你的位置，用于设定门店配送范围的中心。',
      },
    },
  },
  web: { output: 'single', favicon: './assets/images/favicon.png', themeColor: BRAND_COLOR },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      { image: './assets/images/splash-icon.png', imageWidth: 112, backgroundColor: SPLASH_COLOR },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'es', 'zh-Hans'] }],
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
    ['expo-camera', { cameraPermission: CAMERA_REASON, microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Dishbell uses the photos that you pick as pictures of your dishes.',
        cameraPermission: CAMERA_REASON,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          "Dishbell uses your location once, to set the centre of your store's delivery area.",
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: BRAND_COLOR }],
    ['react-native-maps', { androidGoogleMapsApiKey }],
  ],
  experiments: { typedRoutes: true, reactCompiler: true, baseUrl: '/staff' },
  extra: { hasAndroidMapsKey: androidGoogleMapsApiKey !== undefined },
};

export default config;
