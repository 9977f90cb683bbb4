import type { checkIn as english } from '../en/checkIn';

export const checkIn: typeof english = {
  action: 'اعلام حضور',
  locationPurpose:
    'برای اعلام حضور موقعیتتان را لازم داریم تا مطمئن شویم اینجا هستید. آن را ذخیره نمی‌کنیم.',
  tooFar: 'برای اعلام حضور باید در محل باشید.',
  distance: 'حدود {{distance}} فاصله دارید.',
  failed: 'حضورتان ثبت نشد',
  title: 'حضورتان ثبت شد',
  visits: {
    first: 'اولین حضور شما در {{name}}',
    second: 'دومین حضور شما در {{name}}',
    third: 'سومین حضور شما در {{name}}',
    later: 'تا حالا {{visitCount}} بار به {{name}} سر زده‌اید',
  },
  repeatTitle: 'امروز اعلام حضور کرده‌اید',
  repeatMessage: 'حضور امروزتان در {{name}} ثبت شده. برای امتیاز بیشتر، یک روز دیگر سر بزنید.',
  share: 'نمایش در تازه‌های محله',
  shareHint: 'همسایه‌ها فقط روزش را می‌بینند، نه ساعتش را',
  alwaysPrivate: 'حضور در درمانگاه و داروخانه همیشه خصوصی می‌ماند.',
  writeReview: 'نوشتن نظر',
};
