import type { place as english } from '../en/place';

export const place: typeof english = {
  sections: { overview: 'معرفی', menu: 'منو', reviews: 'نظرها', photos: 'عکس‌ها' },
  photoLabel: 'باز کردن عکس {{number}} از {{total}}',
  photoCounter: '{{number}} از {{total}}',
  route: 'مسیریابی',
  ride: 'تاکسی',
  call: 'تماس',
  routeFailed: 'برنامهٔ نقشه‌ای روی این گوشی نیست.',
  rideFailed: '{{provider}} باز نشد.',
  rideAddressCopied: 'نشانی کپی شد. آن را در {{provider}} به‌عنوان مقصد وارد کنید.',
  callFailed: 'با این دستگاه نمی‌شود تماس گرفت.',
  copyAddress: 'کپی نشانی',
  addressCopied: 'نشانی کپی شد',
  addressUnknown: 'نشانی دقیق ثبت نشده',
  addPhone: 'افزودن شمارهٔ تلفن',
  addHours: 'افزودن ساعت کاری',
  messageBusiness: 'پیام به کسب‌وکار',
  suggestCorrection: 'پیشنهاد اصلاح',
  manage: 'مدیریت کسب‌وکار',
  transit: {
    title: 'راه‌های دسترسی',
    bus: 'اتوبوس',
    metro: 'مترو',
    walkingTime: 'حدود {{minutes}} دقیقه',
    empty: 'این نزدیکی ایستگاه اتوبوس یا مترو نیست.',
  },
  menu: {
    updated: 'به‌روزرسانی: {{time}}',
    showAll: 'نمایش همهٔ {{total}} مورد',
  },
  claim: {
    title: 'این کسب‌وکار مال شماست؟',
    message:
      'رایگان مالکیتش را ثبت کنید تا اطلاعاتش را به‌روز کنید و به نظرها و پیام‌ها جواب بدهید.',
    action: 'درخواست مالکیت',
    pending: 'درخواست مالکیت شما در حال بررسی است.',
  },
  statuses: {
    pending: 'در انتظار تأیید. این صفحه هنوز عمومی نشده.',
    rejected: 'این کسب‌وکار تأیید نشد و صفحه‌اش عمومی نیست.',
    hidden: 'این صفحه از دید عموم پنهان است.',
  },
  attribution: 'اطلاعات مکان © مشارکت‌کنندگان OpenStreetMap',
};
