import { inEveryLanguage } from '../translation';

export const help = inEveryLanguage({
  en: {
    help: {
      ports: {
        title: 'Ports and wiring',
        text: 'Servos plug into ports S1 to S8. DC motors plug into ports M1 to M4. Each port takes one motor.\n\nSwitch the robot off before you move a cable, and follow your kit’s own guide.\n\nIn the app, add each motor on the same port as its cable. Press “Try this motor” to see which one moves. If it turns the wrong way, switch on “Reverse direction”.\n\nIf an arm can hit something, set its smallest and largest angle so that it stops short.',
      },
      posing: {
        title: 'Posing your robot',
        text: 'Each motor has a round knob. Drag it to set that motor in the blue frame. Press + at the end of the timeline for the next frame, and drag again.\n\nTo type exact numbers, or to change how long a frame lasts, tap the frame.\n\nEach motor has its own lane in the timeline. A line is a servo’s angle, and a bar is a DC motor’s speed. A number shows where it changes.\n\nSwitch on “Robot follows”, and the real servos go wherever the screen shows them. DC motors wait until you play.\n\nThe blue button with the triangle plays the timeline. The red button at the top always stops the robot.',
      },
      frames: {
        title: 'Frames and the servo formula',
        text: 'A frame is one step of a movement. It lasts from 0.1 to 10 seconds.\n\nDuring a frame, each servo turns steadily from its last angle to its new one. Frame 1 starts from the home angle.\n\nangle = start + (target − start) × time ÷ duration\n\nGoing from 90° to 180° in one second, a servo is at 135° after half a second. Drag along the seconds above the frames to see this sum worked out.\n\nA DC motor keeps one speed for the whole frame. “Hold previous” keeps the speed that it already had. When the timeline ends, DC motors stop and servos stay where they are.\n\n“Smooth”, under a frame’s three dots, splits it into shorter ones that start and end gently.',
      },
      repeats: {
        title: 'Repeat: drive a square',
        text: 'A square is two steps, done four times: drive straight, then turn. You only need to build them once.\n\n1. Add two DC motors, one for each wheel of your rover. If “Try this motor” rolls a wheel backwards, switch on “Reverse direction”.\n\n2. Add a frame and tap it. Make it 2000 ms long, with both speeds at 60. That is one side.\n\n3. Press + for a second frame. Make it 500 ms long, with one speed at 60 and the other at −60. That is one corner.\n\n4. Tap the three dots on frame 1 and choose “Select”. Then tap frame 2.\n\n5. Press “Repeat”, pick 4, and press “Save”. A bracket over the two frames shows × 4.\n\n6. Put the rover on the floor and play. The bracket counts the sides.\n\nNot quite a square? Make frame 2 a little longer or shorter. That one change mends all four corners.\n\nTap the bracket to name it, change the number or “Ungroup” it. Can you drive a triangle?',
      },
      connecting: {
        title: 'Connecting',
        text: 'Switch your robot on, tap the badge beside the red button at the top, and pick your robot from the list.\n\nMany robots share a name. In the tablet app, the four characters after the name tell them apart, and the closest one has the most signal bars.\n\nIf the link drops, the timeline stops and the app tries once to connect again. While the link is gone the app cannot stop the motors, so switch the robot off if it keeps moving.\n\nNo robot? The practice robot plays any timeline on the screen.',
      },
      trouble: {
        title: 'When nothing moves',
        text: '1. Look at the badge at the top. It should name your robot, not the practice robot.\n\n2. Check the power switch and the battery.\n\n3. Tap a motor and press “Try this motor”. If nothing moves, check its cable and its port.\n\n4. Look at the servo’s lane. Where its line is flat, it has been told to stay still.\n\n5. Tap the badge, then “Reset connection”, and connect again. “Messages” shows what the robot answers.',
      },
    },
  },
  zhHant: {
    help: {
      ports: {
        title: '連接埠與接線',
        text: '伺服馬達接在 S1 到 S8，直流馬達接在 M1 到 M4。一個連接埠只能接一個馬達。\n\n插拔電線之前請先關掉電源，並照著套件的說明書操作。\n\n在 App 裡新增馬達時，要選和接線一樣的連接埠。按「試轉這個馬達」就知道是哪一個在動。如果方向相反，請打開「反轉方向」。\n\n如果手臂可能撞到東西，請設定最小和最大角度，讓它提早停下。',
      },
      posing: {
        title: '替機器人擺姿勢',
        text: '每個馬達都有一個圓形旋鈕。拖動它，就能設定這個馬達在藍色影格裡的數值。按時間軸最後面的 + 加入下一個影格，再拖一次。\n\n想輸入準確的數字，或更改影格的時間長度，就點一下那個影格。\n\n每個馬達在時間軸裡都有自己的一條軌道。線條是伺服馬達的角度，色塊是直流馬達的速度。有改變的地方會標上數字。\n\n打開「機器人跟著動」，真的伺服馬達就會轉到畫面上的角度。直流馬達要等到播放時才會轉。\n\n有三角形的藍色按鈕會播放時間軸。最上方的紅色按鈕隨時都能讓機器人停下。',
      },
      frames: {
        title: '影格與伺服馬達公式',
        text: '一個影格就是動作中的一步，長度可以是 0.1 到 10 秒。\n\n在一個影格裡，伺服馬達會從上一個角度等速轉到新的角度。影格 1 從起始角度開始。\n\n角度 = 起點 + (目標 − 起點) × 經過時間 ÷ 時間長度\n\n如果要在 1 秒內從 90° 轉到 180°，半秒的時候就是 135°。沿著影格上方的秒數拖動，就能看到這條算式怎麼算。\n\n直流馬達在整個影格裡速度不變。「維持前一格」會沿用原本的速度。時間軸結束時，直流馬達會停下，伺服馬達留在原位。\n\n點影格上的三個小點，選「讓動作流暢」，就會把它拆成幾個短影格，慢慢起步、慢慢停下。',
      },
      repeats: {
        title: '重複：走一個正方形',
        text: '正方形就是把兩個步驟做四次：直走，然後轉彎。這兩步你只需要做一次。\n\n1. 新增兩個直流馬達，小車的每個輪子各一個。如果按「試轉這個馬達」時輪子向後轉，請打開「反轉方向」。\n\n2. 新增一個影格，再點開它。時間長度設成 2000 毫秒，兩個速度都設成 60。這是一條邊。\n\n3. 按 + 加入第二個影格。時間長度設成 500 毫秒，一個速度是 60，另一個是 −60。這是一個轉角。\n\n4. 點影格 1 上的三個小點，選「選取」，再點影格 2。\n\n5. 按「重複」，選 4，再按「儲存」。兩個影格上方會出現一條寫著 × 4 的橫條。\n\n6. 把小車放在地上，開始播放。橫條會數出走到第幾條邊。\n\n不太像正方形嗎？把影格 2 調長或調短一點。只改這一次，四個轉角都會跟著改。\n\n點一下橫條，可以改名稱、改次數，或「解除重複」。你能讓小車走出三角形嗎？',
      },
      connecting: {
        title: '如何連線',
        text: '打開機器人的電源，點最上方紅色按鈕旁邊的連線標示，再從清單中選你的機器人。\n\n很多機器人的名稱都一樣。在平板 App 裡，名稱後面的四個字元可以分辨它們，離你最近的訊號格數最多。\n\n斷線時，時間軸會停止，App 會試著重新連線一次。斷線期間 App 無法讓馬達停下，如果機器人還在動，請關掉電源。\n\n手邊沒有機器人嗎？模擬機器人可以在螢幕上播放任何時間軸。',
      },
      trouble: {
        title: '機器人不動怎麼辦',
        text: '1. 看看最上方的連線標示，上面應該是你的機器人，而不是模擬機器人。\n\n2. 檢查電源開關和電池。\n\n3. 點一個馬達，按「試轉這個馬達」。如果沒有動，請檢查接線和連接埠。\n\n4. 看看伺服馬達的軌道。線條是平的，就表示它在那一段不用轉。\n\n5. 點連線標示，再按「重設連線」，然後重新連一次。「訊息紀錄」可以看到機器人的回覆。',
      },
    },
  },
  zhHans: {
    help: {
      ports: {
        title: '端口和接线',
        text: '舵机插在 S1 到 S8 端口，直流电机插在 M1 到 M4 端口。每个端口只能插一个电机。\n\n插线、拔线前要先关机，并按照套装的说明书来做。\n\n在应用里添加电机时，选的端口要和实际插的一样。点击“试一试电机”，看看动的是哪一个。要是转反了，就打开“反向转动”。\n\n如果机械臂会碰到别的东西，就设好最小角度和最大角度，让它提前停住。',
      },
      posing: {
        title: '给机器人摆姿势',
        text: '每个电机都有一个圆形旋钮。拖动它，就能设置这个电机在蓝色那一帧里的数值。点击时间轴末尾的 + 添加下一帧，再拖一次。\n\n想输入准确的数字，或者修改一帧的时长，就点开那一帧。\n\n每个电机在时间轴里都有自己的一条轨道。线条是舵机的角度，色块是直流电机的速度。有变化的地方会标出数字。\n\n打开“机器人跟着动”，真实的舵机就会转到屏幕上的角度。直流电机要等播放时才会转。\n\n带三角形的蓝色按钮用来播放时间轴。顶部的红色按钮随时都能让机器人停下。',
      },
      frames: {
        title: '帧和舵机公式',
        text: '一帧就是一个小动作，时长在 0.1 秒到 10 秒之间。\n\n在一帧里，舵机从上一个角度匀速转到新角度。第 1 帧从初始角度出发。\n\n角度 = 起点 + (目标 − 起点) × 已用时间 ÷ 时长\n\n比如用 1 秒从 90° 转到 180°，过了半秒正好是 135°。沿着帧上方的秒数拖动，就能看到这个算式是怎么算的。\n\n直流电机在一帧里速度不变。“保持上一帧”表示继续用原来的速度。时间轴播完后，直流电机停转，舵机停在原处。\n\n点击一帧上的三个小点，选“平滑”，就会把它分成几个小帧，让动作缓缓开始、缓缓结束。',
      },
      repeats: {
        title: '重复：走一个正方形',
        text: '正方形就是把两个步骤做四遍：先直走，再转弯。这两步你只用编一次。\n\n1. 添加两个直流电机，小车的每个轮子各一个。如果点“试一试电机”时轮子往后转，就打开“反向转动”。\n\n2. 添加一帧并点开它。时长设为 2000 毫秒，两个速度都设为 60。这是一条边。\n\n3. 点击 + 添加第二帧。时长设为 500 毫秒，一个速度是 60，另一个是 −60。这是一个拐角。\n\n4. 点击第 1 帧上的三个小点，点“选择”，再点第 2 帧。\n\n5. 点击“重复”，选 4，再点“保存”。两帧上方会出现一根写着 × 4 的横条。\n\n6. 把小车放到地上，开始播放。横条会数出走到了第几条边。\n\n不太像正方形？把第 2 帧调长或调短一点。只改这一处，四个拐角都会跟着变。\n\n点击横条，可以改名称、改次数，或者“解除重复”。你能让小车走出三角形吗？',
      },
      connecting: {
        title: '怎样连接',
        text: '给机器人开机，点击顶部红色按钮旁边的连接状态，在列表里选中你的机器人。\n\n不少机器人是重名的。在平板应用里，可以看名字后面的四个字符来区分，离得最近的信号最强。\n\n掉线后时间轴会停止，应用会自动重连一次。掉线期间应用没法让电机停下，如果机器人还在动，请直接关机。\n\n没有机器人？用模拟机器人也能在屏幕上播放时间轴。',
      },
      trouble: {
        title: '机器人不动怎么办',
        text: '1. 看一看顶部的连接状态，显示的应该是你的机器人，不是模拟机器人。\n\n2. 检查开关和电池。\n\n3. 点开一个电机，点击“试一试电机”。如果没动，就检查接线和端口。\n\n4. 看一看舵机的轨道。线条是平的，就说明它在那一段不用转。\n\n5. 点击连接状态，再点“重置连接”，然后重新连一次。在“通信记录”里能看到机器人的回复。',
      },
    },
  },
});
