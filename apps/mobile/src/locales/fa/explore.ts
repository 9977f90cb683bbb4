import type { explore as english } from '../en/explore';

export const explore: typeof english = {
  searchPlaceholder: 'جست‌وجوی مکان، غذا یا خدمات',
  area: {
    device: 'نزدیک شما',
    home: 'نزدیک خانه',
    change: '{{area}}. تغییر محدوده',
  },
  popular: {
    title: 'محبوب همسایه‌ها',
    visitCount_one: '{{count}} بازدید در این هفته',
    visitCount_other: '{{count}} بازدید در این هفته',
  },
  results: {
    nearby: 'همین نزدیکی',
    matches: 'نتایج',
    updating: 'در حال به‌روزرسانی نتایج',
    corrected: 'نمایش نتایج برای «{{query}}»',
    expanded: 'شامل مکان‌ها تا فاصلهٔ {{distance}}',
    last: 'آخرین فهرستی که دیدید',
  },
  openNow: 'الان باز',
  sort: { title: 'ترتیب نمایش', distance: 'نزدیک‌ترین', rating: 'بالاترین امتیاز' },
  empty: {
    title: 'تا فاصلهٔ {{distance}} جایی پیدا نشد',
    message: 'محدوده را بزرگ‌تر کنید یا دستهٔ دیگری را ببینید.',
    widestMessage: 'عبارت، دسته یا محلهٔ دیگری را امتحان کنید.',
    widen: 'جست‌وجو در محدودهٔ بزرگ‌تر',
    changeArea: 'انتخاب محلهٔ دیگر',
    clearFilters: 'حذف فیلترها',
  },
  recents: {
    searches: 'جست‌وجوهای اخیر',
    places: 'اخیراً دیده‌اید',
  },
  saved: {
    title: 'مکان‌های ذخیره‌شده',
    add: 'ذخیرهٔ مکان',
    remove: 'حذف از ذخیره‌شده‌ها',
    removeNamed: 'حذف {{name}} از ذخیره‌شده‌ها',
    added: 'به ذخیره‌شده‌ها اضافه شد',
    removed: 'از ذخیره‌شده‌ها حذف شد',
    confirmTitle: 'از ذخیره‌شده‌ها حذف شود؟',
    confirmMessage: 'می‌توانید {{name}} را دوباره از صفحه‌اش ذخیره کنید.',
    confirmAction: 'حذف',
    emptyTitle: 'هنوز جایی را ذخیره نکرده‌اید',
    emptyMessage: 'در صفحهٔ هر مکان دکمهٔ ذخیره را بزنید تا حتی بدون اینترنت اینجا باشد.',
    browse: 'دیدن مکان‌ها',
    signInTitle: 'جاهای محبوبتان را نگه دارید',
    signInMessage: 'وارد شوید تا مکان‌ها را ذخیره کنید و بدون اینترنت هم ببینید.',
  },
};
