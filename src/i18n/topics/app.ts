import { inEveryLanguage } from '../translation';

export const app = inEveryLanguage({
  en: {
    crash: {
      title: 'Something went wrong',
      text: 'The app has told the robot to stop, and is keeping your projects.',
    },
    openElsewhere: {
      title: 'The app is already open',
      text: 'Use the other tab, or close it to carry on here.',
    },
    settings: {
      title: 'Settings',
      language: 'Language',
      system: 'System',
      smoothing: 'Smoothing step',
      smoothingHint: 'How often a servo gets a new angle. A smaller step looks smoother.',
      crashReports: 'Crash reports',
      crashHint: 'Keeps a short list of errors on this device. Nothing is sent anywhere.',
      about: 'About the robot kit',
      version: 'Version {{version}}',
    },
  },
  zhHant: {
    crash: { title: '出了一點問題', text: 'App 已經叫機器人停下來，並會保留你的專案。' },
    openElsewhere: {
      title: 'App 已經開啟了',
      text: '請使用另一個分頁，或把它關掉後在這裡繼續。',
    },
    settings: {
      title: '設定',
      language: '語言',
      system: '跟隨系統',
      smoothing: '平滑間隔',
      smoothingHint: '每隔多久給伺服馬達一個新角度。間隔越短，動作越順。',
      crashReports: '當機報告',
      crashHint: '在這台裝置上留下簡短的錯誤紀錄，不會傳送到任何地方。',
      about: '關於機器人套件',
      version: '版本 {{version}}',
    },
  },
  zhHans: {
    crash: { title: '出错了', text: '应用已经让机器人停下，并会保留你的项目。' },
    openElsewhere: {
      title: '应用已经打开了',
      text: '请使用另一个标签页，或者关掉它后在这里继续。',
    },
    settings: {
      title: '设置',
      language: '语言',
      system: '跟随系统',
      smoothing: '平滑步长',
      smoothingHint: '每隔多长时间给舵机发一个新角度。步长越小，动作越流畅。',
      crashReports: '崩溃报告',
      crashHint: '在本设备上保存一份简短的错误日志，不会上传到任何地方。',
      about: '关于机器人套装',
      version: '版本 {{version}}',
    },
  },
});
