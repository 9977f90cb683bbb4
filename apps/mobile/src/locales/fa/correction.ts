import type { correction as english } from '../en/correction';

export const correction: typeof english = {
  title: 'پیشنهاد اصلاح',
  question: 'چه چیزی باید اصلاح شود؟',
  hint: 'هر پیشنهاد را اول ناظر بررسی می‌کند.',
  kinds: {
    hours: 'ساعت کاری',
    phone: 'شمارهٔ تلفن',
    name: 'نام',
    location: 'موقعیت روی نقشه',
    closed: 'تعطیلی دائم',
  },
  descriptions: {
    hours: 'ثبت نشده یا عوض شده',
    phone: 'ثبت نشده یا اشتباه است',
    name: 'غلط نوشته شده یا عوض شده',
    location: 'جای اشتباهی را نشان می‌دهد',
    closed: 'این مکان جمع شده است',
  },
  closedMessage: 'اگر ناظر تأیید کند، این مکان از جست‌وجو و نقشه برداشته می‌شود.',
  note: 'توضیح برای ناظر (اختیاری)',
  notePlaceholder: 'مثلاً: امروز روی درش دیدم',
  unchanged: 'همین الان هم همین ثبت شده. اول تغییرش بدهید.',
  hoursRequired: 'اول ساعت کاری را وارد کنید.',
  submit: 'ارسال پیشنهاد',
  sent: 'ممنون! بعد از بررسی خبرتان می‌کنیم.',
};
