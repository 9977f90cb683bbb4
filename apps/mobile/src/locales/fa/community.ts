import type { community as english } from '../en/community';

export const community: typeof english = {
  homeNeighborhood: 'محلهٔ شما',
  changeNeighborhood: '{{name}}، تغییر محله',
  explore: 'دیدن جاهای نزدیک',
  prompt: {
    title: 'ببینید همسایه‌ها کجا می‌روند',
    message: 'هر محله تازه‌ها و جدول امتیاز ماهانهٔ خودش را دارد.',
  },
  feed: {
    title: 'تازه‌ها',
    filters: { all: 'همه', places: 'جاهای این محله', residents: 'اهالی کجا می‌روند' },
    headlines: { review: '<author/> دربارهٔ <place/> نظر داد', checkin: '<author/> اعلام حضور کرد' },
    emptyTitle: 'هنوز خبری نیست',
    emptyMessages: {
      all: 'با یک نظر یا اعلام حضور عمومی، اولین نفر این محله باشید.',
      places: 'نظرها و اعلام حضورهای عمومی در جاهای این محله اینجا می‌آید.',
      residents: 'نظرها و اعلام حضورهای عمومی اهالی این محله اینجا می‌آید.',
    },
  },
  leaderboard: {
    title: 'جدول امتیازها',
    daysLeft_one: '{{count}} روز مانده',
    daysLeft_other: '{{count}} روز مانده',
    lastDay: 'روز آخر',
    openRank: 'جای خالی',
    emptyTitle: 'این ماه هنوز کسی امتیاز نگرفته',
    shortTitle: 'هنوز جا هست',
    emptyMessage: 'نظر، عکس و اعلام حضور در این محله امتیاز دارد.',
  },
  ownRank: {
    title: 'شما',
    first: 'در صدر جدول هستید',
    oneReviewToPass: 'با یک نظر از نفر {{rank}} جلو می‌زنید',
    pointsToPass: '{{points}} امتیاز تا رتبهٔ {{rank}}',
    unranked: 'با یک نظر یا اعلام حضور وارد جدول شوید',
    visitorTitle: 'برای دیدن رتبه‌تان وارد شوید',
    visitorHint: 'به همسایه‌ها کمک کنید و امتیاز بگیرید',
  },
};
