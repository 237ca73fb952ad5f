import { inEveryLanguage } from '../translation';

export const app = inEveryLanguage({
  en: {
    crash: {
      title: 'Something went wrong',
      text: 'The app has told the robot to stop, and is keeping your projects. If the robot still moves, switch it off.',
    },
    openElsewhere: {
      title: 'The app is already open',
      text: 'Use the other tab or window, or close it to carry on here.',
    },
    settings: {
      title: 'Settings',
      language: 'Language',
      system: 'System',
      smoothing: 'Smoothing step',
      smoothingHint:
        'A smaller step sends angles more often. That looks smoother only while Bluetooth has room: with one or two servos on a quick connection. With more servos it changes little. Your angles and timing are the same at any step.',
      crashReports: 'Crash reports',
      crashHint: 'Keeps a short list of errors on this device. The app does not send it to anyone.',
      about: 'About the robot kit',
      version: 'Version {{version}}',
    },
    privacy: {
      title: 'Privacy',
      collecting:
        'This app has no accounts, adverts or tracking. It sends nothing about you or your projects to its makers.',
      keeping:
        'It keeps your projects, your settings and the ID of your last robot on this device. While “Crash reports” is on, it also notes errors there. A deleted project stays in “Recently deleted” for {{days}} days.',
      onDevice:
        'If this device makes backups, for example to iCloud or Google, they can include all of this. Removing the app removes it from the device, but not from a backup.',
      inBrowser:
        'To remove all of this, close the app and then clear this site’s data in the browser. As with any website, its server sees your internet address and the page that you open.',
      sharing:
        'When you share a project, a file goes wherever you choose. It holds the whole project, with the names and notes that you typed and when you made and changed it.',
      bluetooth:
        'Bluetooth is used only to find your robot and control it. Android 11 and earlier ask for the location permission to do that. The app never reads where you are.',
    },
  },
  zhHant: {
    crash: {
      title: '出了一點問題',
      text: 'App 已經叫機器人停下來，你的作品也會保留。如果機器人還在動，請關掉它的電源。',
    },
    openElsewhere: {
      title: 'App 已經開啟了',
      text: '請使用另一個分頁或視窗，或把它關掉後在這裡繼續。',
    },
    settings: {
      title: '設定',
      language: '語言',
      system: '跟隨系統',
      smoothing: '平滑間隔',
      smoothingHint:
        '間隔越短，傳送角度的次數越多。只有在藍牙來得及傳送時，動作才會更流暢，例如連線夠快，又只有一兩個伺服馬達。伺服馬達較多時，差別不大。不論選哪個間隔，你設定的角度和時間都不會改變。',
      crashReports: '錯誤報告',
      crashHint: '在這部裝置上留下簡短的錯誤紀錄，App 不會把它傳送給任何人。',
      about: '關於機器人套件',
      version: '版本 {{version}}',
    },
    privacy: {
      title: '個人資料保護',
      collecting:
        '這個 App 不需要帳號，沒有廣告，也不會追蹤你。它不會把你的資料或作品傳送給開發者。',
      keeping:
        '你的作品、設定，以及上次連線的機器人識別碼，都儲存在這部裝置上。開啟「錯誤報告」時，錯誤也會記錄在裝置上。刪除的作品會在「最近刪除」保留 {{days}} 天。',
      onDevice:
        '如果這部裝置會備份（例如備份到 iCloud 或 Google），備份可能包含以上資料。移除 App 會刪除裝置上的資料，但不會刪除備份。',
      inBrowser:
        '要刪除以上資料，請先關閉 App，再到瀏覽器清除這個網站的資料。和其他網站一樣，網站的伺服器會知道你的 IP 位址和你開啟的網頁。',
      sharing:
        '分享作品時，檔案會傳送到你選擇的地方。檔案包含整個作品，連同你輸入的名稱和備註，以及建立和修改的時間。',
      bluetooth:
        '藍牙只會用來尋找和控制你的機器人。Android 11 或更早的版本會因此要求位置權限，但 App 不會讀取你的位置。',
    },
  },
  zhHans: {
    crash: {
      title: '出错了',
      text: '应用已经通知机器人停下，你的作品也会保留。如果机器人还在动，请关掉它的电源。',
    },
    openElsewhere: {
      title: '应用已经打开了',
      text: '请使用另一个标签页或窗口，或者关掉它后在这里继续。',
    },
    settings: {
      title: '设置',
      language: '语言',
      system: '跟随系统',
      smoothing: '平滑步长',
      smoothingHint:
        '步长越小，发送角度的次数越多。只有蓝牙来得及发送时，动作才会更流畅，比如连接够快，又只有一两个舵机。舵机较多时，差别不大。不管选哪个步长，你设定的角度和时间都不会变。',
      crashReports: '错误报告',
      crashHint: '在本设备上保存一份简短的错误记录，应用不会把它发给任何人。',
      about: '关于机器人套装',
      version: '版本 {{version}}',
    },
    privacy: {
      title: '隐私',
      collecting: '本应用不需要账号，没有广告，也不会跟踪你。它不会把你的信息或作品发给开发者。',
      keeping:
        '你的作品、设置，以及上次连接的机器人的标识，都保存在本设备上。打开“错误报告”时，错误也会记在本设备上。删除的作品会在“最近删除”里保留 {{days}} 天。',
      onDevice:
        '如果本设备会备份（比如备份到 iCloud 或其他云服务），备份里可能包含以上内容。卸载应用会删除设备上的数据，但不会删除备份。',
      inBrowser:
        '要删除以上内容，请先关闭应用，再到浏览器里清除本网站的数据。和其他网站一样，网站的服务器会知道你的 IP 地址和你打开的网页。',
      sharing:
        '分享作品时，文件会发到你选择的地方。文件里有整个作品，包括你输入的名称和备注，以及创建和修改的时间。',
      bluetooth:
        '蓝牙只用来查找和控制你的机器人。Android 11 及更早的版本会因此请求位置权限，但应用不会读取你的位置。',
    },
  },
});
