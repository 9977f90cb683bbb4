import type { app as english } from '../en/app';

export const app: typeof english = {
  tabs: {
    explore: 'کاوش',
    map: 'نقشه',
    neighborhood: 'محله',
    inbox: 'پیام‌ها',
    inboxUnread: 'پیام‌ها، {{unreadCount}} خوانده‌نشده',
    profile: 'نمایه',
  },
  offline: {
    cached: 'آفلاین هستید. اطلاعات ذخیره‌شده را می‌بینید.',
    queued: 'آفلاین هستید. وصل که شدید می‌فرستیم.',
    required: 'آفلاین هستید. برای ادامه به اینترنت وصل شوید.',
  },
  crash: {
    title: 'مشکلی پیش آمد',
    message: 'پیش‌نویس‌ها و پیام‌های ارسال‌نشده‌تان سر جایشان است. برای ادامه دوباره شروع کنید.',
    restart: 'شروع دوبارهٔ دوروبر',
  },
  unsaved: { title: 'تغییرات دور ریخته شود؟', message: 'آنچه اینجا وارد کرده‌اید ذخیره نشده است.' },
  photos: {
    library: 'انتخاب از گالری',
    camera: 'گرفتن عکس',
    failed: 'این عکس باز نشد. عکس دیگری را امتحان کنید.',
    deniedTitle: { library: 'دسترسی به عکس‌ها بسته است', camera: 'دسترسی به دوربین بسته است' },
    deniedMessage: 'برای افزودن عکس، در تنظیمات به دوروبر اجازه بدهید.',
  },
  awardedPoints: '{{points}}+ امتیاز',
  onMenu: 'در منو: {{dish}}',
  sessionExpired: 'از حساب خارج شده‌اید. برای ادامه دوباره وارد شوید.',
  storageFailed: 'روی گوشی ذخیره نشد. کمی فضا خالی کنید.',
};
