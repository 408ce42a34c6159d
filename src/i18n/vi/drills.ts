import type {en} from '../en';

export const drills: typeof en.drills = {
  levels: 'Cấp độ',
  level: {beginner: 'Cơ bản', intermediate: 'Trung cấp', advanced: 'Nâng cao'},
  problem: 'Bài %{index}',
  previous: 'Bài trước',
  next: 'Bài tiếp theo',
  taughtPath: 'Bài này luyện đường bi số %{rank}.',
  locked: 'Các bi đã khóa · Bi chủ là bi trắng',
  hint: {
    outsideAngle: 'Chạm mặt ngoài bi 1, vào băng dài rồi vòng qua cuối bàn.',
    sideAngle: 'Từ bi 1 tách ngang vào băng dài, để ép phê đưa bi chủ đi vòng.',
    insideAngle: 'Từ bi 1 đi tới băng ngắn phía trước. Giữ nhịp cơ thật đều.',
    biasAngle: 'Chạm lướt bi 1 vào băng ngắn, để ép phê mở góc.',
    twiceAround:
      'Đi từ năm băng trở lên. Ra cơ dài và đừng chạm quá dày kẻo bi chủ hụt lực.',
    threeRailBank:
      'Đi ba băng rồi mới chạm bi. Giữ nguyên ép phê và lực, chỉ chỉnh điểm ngắm.',
    twoRailBank:
      'Đi hai băng rồi chạm bi 1. Hãy tính ngược từ mặt bi cần chạm.',
    oneRailBank:
      'Vào băng trước rồi bật ra chạm bi 1. Điểm ngắm quyết định độ dày.',
    ticky: 'Luồn vào sau bi 1: băng, bi, rồi lại chính băng đó.',
    reverse:
      'Đánh ép phê nghịch vào băng đầu. Sang băng đối diện, nó thành ép phê thuận.',
    doubleCushion:
      'Sang băng đối diện rồi mới vào góc. Độ dày quyết định đường bi dài hay ngắn.',
    direct: 'Chạm hai bi đỏ không qua băng. Hãy nhớ góc tách của bi đang lăn.',
    thinHit: 'Chỉ sượt qua bi 1 để bi chủ giữ hướng đi.',
    followShot: 'Đánh trên tâm và chạm dày: bi chủ sẽ chạy tiếp theo bi 1.',
    drawShot: 'Giữ cơ ngang, đánh dưới tâm và ra hết cơ: bi chủ sẽ lùi lại.',
    oneCushion: 'Chọn điểm trên băng trước, rồi tìm độ dày đưa bi chủ tới đó.',
    twoCushions: 'Tới bi 2 sau hai băng. Hãy hình dung đoạn cuối trước.',
  },
};
