import type { decisions as english } from '../en/decisions';

const removalPresets = {
  spam: 'هرزنامه یا تبلیغ',
  abuse: 'توهین‌آمیز یا آزاردهنده',
  privacy: 'انتشار اطلاعات خصوصی',
  irrelevant: 'بی‌ربط به این مکان',
};

export const decisions: typeof english = {
  approvePlace: { label: 'تأیید' },
  rejectPlace: {
    label: 'رد با ذکر دلیل',
    dialog: {
      title: 'این ثبت‌نام رد شود؟',
      message: 'صاحب کسب‌وکار دلیل شما را می‌بیند و می‌تواند دوباره درخواست بدهد.',
      confirm: 'رد ثبت‌نام',
      presets: {
        duplicate: 'قبلاً ثبت شده است',
        location: 'موقعیت با نشانی نمی‌خواند',
        incomplete: 'اطلاعات ناقص است',
        unconfirmed: 'نتوانستیم کسب‌وکار را تأیید کنیم',
      },
    },
  },
  hidePlace: {
    label: 'پنهان کردن',
    dialog: {
      title: 'این مکان پنهان شود؟',
      message:
        'تا وقتی برگردانده نشود در جست‌وجو، نقشه و وب دیده نمی‌شود. صاحب آن دلیل شما را می‌بیند.',
      confirm: 'پنهان کردن مکان',
      presets: {
        closed: 'برای همیشه تعطیل شده',
        duplicate: 'تکراری است',
        rules: 'خلاف قوانین است',
      },
    },
  },
  restorePlace: { label: 'برگرداندن' },
  approveClaim: {
    label: 'تأیید',
    dialog: {
      title: 'این درخواست تأیید شود؟',
      message: 'این عضو صاحب مکان می‌شود و نظر خودش دربارهٔ آن برداشته می‌شود. این کار برگشت ندارد.',
      confirm: 'تأیید درخواست',
    },
  },
  rejectClaim: {
    label: 'رد با ذکر دلیل',
    dialog: {
      title: 'این درخواست رد شود؟',
      message: 'درخواست‌دهنده دلیل شما را می‌بیند.',
      confirm: 'رد درخواست',
      presets: {
        unconfirmed: 'نتوانستیم مالکیت را تأیید کنیم',
        unreachable: 'کسی تلفن را جواب نداد',
        otherOwner: 'صاحب این کسب‌وکار فرد دیگری است',
      },
    },
  },
  applyCorrection: { label: 'اعمال' },
  rejectCorrection: {
    label: 'رد با ذکر دلیل',
    dialog: {
      title: 'این پیشنهاد رد شود؟',
      message: 'مکان تغییری نمی‌کند و پیشنهاددهنده دلیل شما را می‌بیند.',
      confirm: 'رد پیشنهاد',
      presets: {
        correct: 'اطلاعات فعلی درست است',
        unconfirmed: 'نتوانستیم آن را تأیید کنیم',
        duplicate: 'قبلاً اصلاح شده است',
      },
    },
  },
  dismissReports: {
    label: 'رد گزارش',
    dialog: {
      title: 'این گزارش‌ها رد شود؟',
      message: 'محتوا سر جایش می‌ماند. دلیل شما در سابقهٔ اقدام‌ها ثبت می‌شود.',
      confirm: 'رد گزارش‌ها',
      presets: {
        allowed: 'خلاف قوانین نیست',
        opinion: 'نظر شخصی و صادقانه است',
        unconfirmed: 'مدرک کافی نیست',
      },
    },
  },
  removeReview: {
    label: 'حذف',
    dialog: {
      title: 'این نظر حذف شود؟',
      message: 'عکس‌ها و امتیازش هم حذف می‌شود و نویسنده دلیل شما را می‌بیند. این کار برگشت ندارد.',
      confirm: 'حذف نظر',
      presets: removalPresets,
    },
  },
  removePhoto: {
    label: 'حذف',
    dialog: {
      title: 'این عکس حذف شود؟',
      message: 'اگر امتیازی گرفته باشد پس گرفته می‌شود. این کار برگشت ندارد.',
      confirm: 'حذف عکس',
      presets: removalPresets,
    },
  },
  removeReply: {
    label: 'حذف',
    dialog: {
      title: 'این پاسخ حذف شود؟',
      message: 'خود نظر می‌ماند. این کار برگشت ندارد.',
      confirm: 'حذف پاسخ',
      presets: removalPresets,
    },
  },
  removeMessage: {
    label: 'حذف',
    dialog: {
      title: 'این پیام حذف شود؟',
      message: 'دیگر هیچ‌کدام از دو طرف آن را نمی‌بیند. این کار برگشت ندارد.',
      confirm: 'حذف پیام',
      presets: removalPresets,
    },
  },
  suspendMember: {
    label: 'تعلیق',
    dialog: {
      title: 'این عضو تعلیق شود؟',
      message: 'از همهٔ دستگاه‌ها خارج می‌شود و تا رفع تعلیق نمی‌تواند وارد شود.',
      confirm: 'تعلیق عضو',
      presets: { spam: 'تبلیغات مکرر', abuse: 'آزار دیگران', fraud: 'نظرهای ساختگی' },
    },
  },
  reinstateMember: { label: 'رفع تعلیق' },
};
