- name: دندان‌پزشکی لبخند
  nameEn: Labkhand Dental Clinic
  category: clinic
  location: { lat: 35.7364, lng: 51.4025 }
  address: 155 Jahan Ara St
  phone: 021 5550 0153
  hours: Sa-We 09:00-13:00,15:00-20:00; Th 09:00-13:00
  owner: parisa
  photos: [dental-care]
  reviews:
    - author: maryam
      rating: 5
      daysAgo: 13.4
      text: They explained every step and the cost before starting. My son was not scared at all.
    - author: arash
      rating: 4
      daysAgo: 43.2
      text: A painless filling. The waiting room is small.

- name: درمانگاه شبانه‌روزی سپیدار
  nameEn: Sepidar Day and Night Clinic
  category: clinic
  location: { lat: 35.7199, lng: 51.4012 }
  address: خیابان فاطمی، پلاک ۱۴۰
  phone: 021 5550 0154
  hours: 24/7
  owner: saeed
  photos: [clinic-desk]
  reviews:
    - author: shirin
      rating: 4
      daysAgo: 28.6
      text: نیمه‌شب رفتیم و ده‌دقیقه‌ای ویزیت شدیم. پرستارها مهربان بودند.
    - author: reza
      rating: 2
      daysAgo: 50.3
      text: The doctor was fine, but the desk lost my insurance form twice.

- name: فیزیوتراپی گام
  nameEn: Gaam Physiotherapy
  category: clinic
  location: { lat: 35.7344, lng: 51.4176 }
  address: 22 Ahmad Ghasir St
  phone: 021 5550 0155
  hours: Sa-We 08:00-19:00
  owner: hamid
  photos: [clinic-front]
  reviews:
    - author: arash
      rating: 5
      daysAgo: 30.2
      text: Running again eight weeks after a knee injury.

- name: کلینیک کودکان شاپرک
  nameEn: Shaparak Children’s Clinic
  category: clinic
  location: { lat: 35.7235, lng: 51.4152 }
  address: 6 Larestan St
  phone: 021 5550 0156
  hours: Sa-Th 14:00-21:00
  owner: azadeh
  photos: [clinic-desk]
