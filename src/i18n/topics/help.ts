import { inEveryLanguage } from '../translation';

export const help = inEveryLanguage({
  en: {
    help: {
      ports: {
        title: 'Ports and wiring',
        text: 'Servos plug into ports S1 to S8. DC motors plug into ports M1 to M4. Each port takes one motor.\n\nSwitch the robot off before you move a cable, and follow your kit’s own guide.\n\nIn the app, add each motor on the same port as its cable. Press “Try this motor” to see which one moves. If it turns the wrong way, switch on “Reverse direction”.\n\nIf an arm can hit something, set its smallest and largest angle so that it stops short.',
      },
      frames: {
        title: 'Frames and the servo formula',
        text: 'A frame is one step of a movement. It lasts from 0.1 to 10 seconds.\n\nDuring a frame, each servo turns steadily from its last angle to its new one. Frame 1 starts from the home angle.\n\nangle = start + (target − start) × time ÷ duration\n\nGoing from 90° to 180° in one second, a servo is at 135° after half a second.\n\nA DC motor keeps one speed for the whole frame. “Hold previous” keeps the speed that it already had. When the timeline ends, DC motors stop and servos stay where they are.\n\n“Smooth” splits a frame into shorter ones that start and end gently.',
      },
      connecting: {
        title: 'Connecting',
        text: 'Switch your robot on, press Connect, and pick it from the list.\n\nMany robots share a name. In the tablet app, the four characters after the name tell them apart, and the closest one has the most signal bars.\n\nIf the link drops, the timeline stops and the app tries once to connect again. While the link is gone the app cannot stop the motors, so switch the robot off if it keeps moving.\n\nNo robot? The practice robot plays any timeline on the screen.',
      },
      trouble: {
        title: 'When nothing moves',
        text: '1. Look at the badge at the top. It should name your robot, not the practice robot.\n\n2. Check the power switch and the battery.\n\n3. Tap a motor and press “Try this motor”. If nothing moves, check its cable and its port.\n\n4. Open a frame. A servo moves only if its angle differs from the frame before.\n\n5. Press Connect, then “Reset connection”, and connect again. “Messages” shows what the robot answers.',
      },
    },
  },
  zhHant: {
    help: {
      ports: {
        title: '連接埠與接線',
        text: '伺服馬達接在 S1 到 S8，直流馬達接在 M1 到 M4。一個連接埠只能接一顆馬達。\n\n插拔線材之前請先關掉電源，並照著套件的說明書操作。\n\n在 App 裡新增馬達時，要選和接線一樣的連接埠。按「試轉這顆馬達」就知道是哪一顆在動。如果方向相反，請打開「反轉方向」。\n\n如果手臂可能撞到東西，請設定最小和最大角度，讓它提早停下。',
      },
      frames: {
        title: '影格與伺服馬達公式',
        text: '一個影格就是動作中的一步，長度可以是 0.1 到 10 秒。\n\n在一個影格裡，伺服馬達會從上一個角度等速轉到新的角度。影格 1 從起始角度開始。\n\n角度 = 起點 + (目標 − 起點) × 經過時間 ÷ 時間長度\n\n如果要在 1 秒內從 90° 轉到 180°，半秒的時候就是 135°。\n\n直流馬達在整個影格裡速度不變。「維持前一格」會沿用原本的速度。時間軸結束時，直流馬達會停下，伺服馬達留在原位。\n\n「讓動作更順」會把一個影格拆成幾個短影格，慢慢起步、慢慢停下。',
      },
      connecting: {
        title: '如何連線',
        text: '打開機器人的電源，按「連線」，再從清單中選它。\n\n很多機器人的名稱都一樣。在平板 App 裡，名稱後面的四個字元可以分辨它們，離你最近的訊號格數最多。\n\n斷線時，時間軸會停止，App 會試著重新連線一次。斷線期間 App 無法讓馬達停下，如果機器人還在動，請關掉電源。\n\n手邊沒有機器人嗎？練習機器人可以在螢幕上播放任何時間軸。',
      },
      trouble: {
        title: '機器人不會動怎麼辦',
        text: '1. 看看最上方的連線標示，上面應該是你的機器人，而不是練習機器人。\n\n2. 檢查電源開關和電池。\n\n3. 點一顆馬達，按「試轉這顆馬達」。如果沒有動，請檢查線材和連接埠。\n\n4. 打開影格看看。角度和前一個影格不一樣，伺服馬達才會轉。\n\n5. 按「連線」，再按「重設連線」，然後重新連一次。「訊息紀錄」可以看到機器人的回覆。',
      },
    },
  },
  zhHans: {
    help: {
      ports: {
        title: '端口和接线',
        text: '舵机插在 S1 到 S8 端口，直流电机插在 M1 到 M4 端口。每个端口只能插一个电机。\n\n插线、拔线前要先关机，并按照套装的说明书来做。\n\n在应用里添加电机时，选的端口要和实际插的一样。点击“试一试电机”，看看动的是哪一个。要是转反了，就打开“反向转动”。\n\n如果机械臂会碰到别的东西，就设好最小角度和最大角度，让它提前停住。',
      },
      frames: {
        title: '帧和舵机公式',
        text: '一帧就是一个小动作，时长在 0.1 秒到 10 秒之间。\n\n在一帧里，舵机从上一个角度匀速转到新角度。第 1 帧从初始角度出发。\n\n角度 = 起点 + (目标 − 起点) × 已用时间 ÷ 时长\n\n比如用 1 秒从 90° 转到 180°，过了半秒正好是 135°。\n\n直流电机在一帧里速度不变。“保持上一帧”表示继续用原来的速度。时间轴播完后，直流电机停转，舵机停在原处。\n\n“平滑”会把一帧分成几个小帧，让动作缓缓开始、缓缓结束。',
      },
      connecting: {
        title: '怎样连接',
        text: '给机器人开机，点击“连接”，在列表里选中它。\n\n不少机器人是重名的。在平板应用里，可以看名字后面的四个字符来区分，离得最近的信号最强。\n\n掉线后时间轴会停止，应用会自动重连一次。掉线期间应用没法让电机停下，如果机器人还在动，请直接关机。\n\n没有机器人？用模拟机器人也能在屏幕上播放时间轴。',
      },
      trouble: {
        title: '机器人不动怎么办',
        text: '1. 看一看顶部的连接状态，显示的应该是你的机器人，不是模拟机器人。\n\n2. 检查开关和电池。\n\n3. 点开一个电机，点击“试一试电机”。如果没动，就检查接线和端口。\n\n4. 点开一帧看看。只有角度和上一帧不同，舵机才会转。\n\n5. 点击“连接”，再点“重置连接”，然后重新连一次。在“通信记录”里能看到机器人的应答。',
      },
    },
  },
});
