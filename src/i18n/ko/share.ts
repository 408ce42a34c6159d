import type {en} from '../en';

export const share: typeof en.share = {
  failed: '공유하지 못했어요. 다시 시도해 주세요.',
  pictureAndLink: {title: '그림과 링크', description: '샷이 한눈에 보여요'},
  linkOnly: {
    title: '링크만',
    description: '그림을 붙이면 링크가 빠지는 메신저에 좋아요',
  },
  preparing: '준비 중…',
  cancelled: '공유를 취소했어요.',
  pictureFailed: '그림은 붙이지 못하고 링크만 넣었어요.',
  sharedLayout: '공유받은 배치',
  invitation: '이 배치, 어떻게 치시겠어요?',
  senderPath: '보낸 사람의 %{rank}순위 길: %{title}',
  cueBall: '%{ball}(수구)',
  senderTable: '보낸 사람의 당구대 기준',
  endPractice: {
    title: '연습을 끝낼까요?',
    message:
      '이 배치를 열면 지금 연습과 연속 성공이 끝나요. 기록은 그대로 남아요.',
    action: '끝내고 열기',
  },
  openInApp: 'Caromline에서 열기',
  appRequired: 'Caromline이 설치된 휴대폰에서 열 수 있어요.',
  getApp: '%{store}에서 앱 받기',
  linkError: {
    title: '링크를 열 수 없어요',
    damaged:
      '링크가 잘렸거나 바뀌었어요. 보낸 사람에게 다시 공유해 달라고 해 주세요.',
    newerVersion:
      '더 새로운 버전의 Caromline에서 만든 링크예요. 앱을 업데이트해 주세요.',
  },
  advertisement: '광고',
  moreGames: {
    loading: '게임을 불러오는 중',
    unavailable: '불러올 수 없어요',
    unavailableHint: '인터넷 연결을 확인하고 다시 시도해 주세요.',
    empty: '아직 게임이 없어요',
    emptyHint: '나중에 다시 확인해 주세요.',
  },
};
