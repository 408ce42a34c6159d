import type {en} from '../en';

export const myTable: typeof en.myTable = {
  title: '내 당구대 맞추기',
  notice: {
    standard: {message: '시뮬레이션 추정치예요.', action: '내 당구대 맞추기'},
    calibrated: {
      message: '시뮬레이션 추정치예요.',
      action: '내 당구대 적용 중',
    },
  },
  introduction:
    '당구대마다 구름이 달라요. 공 하나로 테스트 샷 네 가지를 치고, 쿠션에 닿은 곳을 표시해 주세요. 3분쯤 걸려요.',
};
