import type {en} from '../en';

export const photo: typeof en.photo = {
  title: '사진으로 배치',
  beta: '베타',
  framingTitle: '당구대 전체가 나오게 찍어 주세요',
  framingHint:
    '단쿠션 쪽에 서서 휴대폰을 높이 들고, 네 쿠션과 공이 모두 보이게 해 주세요.',
  privacy: '사진은 휴대폰 밖으로 전송되지 않아요.',
  takePhoto: '사진 찍기',
  choosePhoto: '앨범에서 고르기',
  placeManually: '공 직접 놓기',
  allowCamera: '카메라 허용하기',
  camera: {
    denied: '카메라 권한이 꺼져 있어요',
    blocked: '기기 설정에서 카메라 권한이 꺼져 있어요',
    unavailable: '카메라를 쓸 수 없어요',
  },
  cameraAlternatives:
    '앨범에서 사진을 고르거나, 당구대에서 공을 끌어 놓아 주세요.',
  detecting: '공을 찾고 있어요…',
  failure: '공을 찾지 못했어요. 공을 끌어서 놓아 주세요.',
  failureHint: {
    notFound:
      '네 쿠션이 모두 보이고 %{game} 공 %{ballCount}개만 놓인 사진으로 다시 해 봐도 돼요.',
    unreadable: '사진을 열 수 없었어요. 다른 사진으로 다시 해 봐도 돼요.',
  },
};
