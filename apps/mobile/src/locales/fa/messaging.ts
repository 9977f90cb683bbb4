import type { messaging as english } from '../en/messaging';

export const messaging: typeof english = {
  inbox: {
    title: 'پیام‌ها',
    emptyTitle: 'هنوز پیامی ندارید',
    emptyMessage: 'از کسب‌وکاری سؤال دارید؟ صفحه‌اش را باز کنید و پیام بدهید.',
    explore: 'دیدن مکان‌ها',
    ownMessage: 'شما: {{body}}',
    unreadCount: '{{unreadCount}} خوانده‌نشده',
  },
  business: {
    title: 'پیام‌ها',
    emptyMessage: 'هر وقت مشتری‌ای به کسب‌وکارتان پیام بدهد، همین‌جا می‌توانید جواب بدهید.',
    viewPlace: 'دیدن صفحه از نگاه مشتری',
  },
  signedOut: {
    title: 'با کسب‌وکارهای محله حرف بزنید',
    message: 'وارد شوید تا دربارهٔ میز، قیمت یا نوبت بپرسید و جواب را همین‌جا بخوانید.',
  },
  conversation: {
    emptyTitle: 'گفت‌وگو را شروع کنید',
    emptyMessage: 'دربارهٔ قیمت، رزرو یا هر چیز دیگری بپرسید. پیام‌هایتان عمومی نیست.',
    viewPlace: 'دیدن کسب‌وکار',
    removed: 'ناظر این پیام را حذف کرده است.',
    loadFailed: 'بعضی پیام‌ها بارگیری نشد.',
    blocked: '{{name}} را مسدود کرده‌اید.',
  },
  composer: { label: 'پیام', send: 'ارسال', counter: '{{length}} از {{limit}}' },
  delivery: {
    queued: 'در صف ارسال',
    sending: 'در حال ارسال…',
    sent: 'ارسال شد',
    failed: 'ارسال نشد',
  },
  discard: { title: 'این پیام را دور می‌ریزید؟', message: 'این پیام ارسال نشده و پاک می‌شود.' },
  report: {
    action: 'گزارش یک پیام',
    instruction: 'پرچم کنار پیام را بزنید.',
    select: 'گزارش این پیام',
  },
  block: {
    action: 'مسدود کردن {{name}}',
    title: '{{name}} مسدود شود؟',
    message:
      'دیگر پیامی از او نمی‌گیرید و نظرها و فعالیتش را نمی‌بینید. خودش باخبر نمی‌شود. در تنظیمات می‌توانید مسدودی را بردارید.',
    confirm: 'مسدود کن',
    done: '{{name}} مسدود شد',
  },
  unblock: { action: 'رفع مسدودی', done: 'مسدودی {{name}} برداشته شد' },
  blockedList: {
    title: 'مسدودشده‌ها',
    since: 'مسدود از {{date}}',
    emptyTitle: 'کسی را مسدود نکرده‌اید',
    emptyMessage: 'از داخل گفت‌وگو، نظر یا پاسخ می‌توانید یک عضو یا کسب‌وکار را مسدود کنید.',
    signedOut: 'وارد شوید تا ببینید چه کسانی را مسدود کرده‌اید.',
  },
};
