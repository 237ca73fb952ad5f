import { inEveryLanguage } from '../translation';

export const timeline = inEveryLanguage({
  en: {
    editor: {
      undo: 'Undo',
      redo: 'Redo',
      play: 'Play',
      loop: 'Loop',
      goToStart: 'Go to start',
      time: '{{now}} of {{total}} seconds',
      playhead: 'Playhead',
    },
    cannotSmooth: {
      nothingTurns: 'No servo turns in this frame. Change an angle first.',
      tooShort: 'Make this frame at least {{seconds}} s long first.',
      noRoom: 'Smoothing adds frames, and the timeline is full. Delete some first.',
      loopJumps:
        'With Loop on, this would start with a jump. End the last frame at the home angles first.',
      tooFast: 'The middle would be too fast for a servo. Make this frame longer first.',
    },
  },
  zhHant: {
    editor: {
      undo: '復原',
      redo: '重做',
      play: '播放',
      loop: '重複播放',
      goToStart: '回到起點',
      time: '第 {{now}} 秒，全長 {{total}} 秒',
      playhead: '播放頭',
    },
    cannotSmooth: {
      nothingTurns: '這個影格沒有伺服馬達在轉，請先改一個角度。',
      tooShort: '請先把這個影格加長到至少 {{seconds}} 秒。',
      noRoom: '這樣會多出幾個影格，但時間軸已經滿了。請先刪除一些。',
      loopJumps: '重複播放時，一開始會猛轉一下。請先讓最後一個影格回到起始角度。',
      tooFast: '中段會快到伺服馬達跟不上，請先把這個影格加長。',
    },
  },
  zhHans: {
    editor: {
      undo: '撤销',
      redo: '重做',
      play: '播放',
      loop: '循环',
      goToStart: '回到起点',
      time: '第 {{now}} 秒，共 {{total}} 秒',
      playhead: '播放指针',
    },
    cannotSmooth: {
      nothingTurns: '这一帧里没有舵机转动，请先调一个角度。',
      tooShort: '请先把这一帧的时长调到 {{seconds}} 秒以上。',
      noRoom: '平滑会增加几帧，可是时间轴已经满了。请先删掉一些。',
      loopJumps: '循环播放时，开头会突然跳一下。请先让最后一帧回到初始角度。',
      tooFast: '中间一段会太快，舵机跟不上。请先加长这一帧。',
    },
  },
});
