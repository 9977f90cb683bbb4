- name: داروخانه شبانه‌روزی شب‌تاب
  nameEn: Shabtab Pharmacy
  category: pharmacy
  location: { lat: 35.7314, lng: 51.4061 }
  address: 1 Farhang Square
  phone: 021 5550 0157
  hours: 24/7
  owner: behrouz
  photos: [pharmacy-front, pharmacy-shelves]
  reviews:
    - author: omid
      rating: 5
      daysAgo: 0.9
      text: ساعت سه صبح هم باز بود و دکتر داروساز با حوصله راهنمایی کرد.
    - author: sara
      rating: 4
      daysAgo: 39.3
      text: Well stocked, and they phone around when something is missing.
      photos: [pharmacy-shelves]

- name: داروخانه بابونه
  nameEn: Babooneh Pharmacy
  category: pharmacy
  location: { lat: 35.7217, lng: 51.4124 }
  address: 188 Motahari St
  phone: 021 5550 0158
  hours: Sa-Th 08:00-22:00
  owner: azadeh
  photos: [pharmacy-shelves]
  reviews:
    - author: leila
      rating: 4
      daysAgo: 32.4
      text: Quick with electronic prescriptions.

- name: داروخانه آویشن
  nameEn: Avishan Pharmacy
  category: pharmacy
  location: { lat: 35.7116, lng: 51.4142 }
  address: خیابان کریم‌خان، پلاک ۲۰۳
  phone: 021 5550 0159
  hours: Sa-Th 08:30-21:00

- name: داروخانه نارون
  nameEn: Narvan Pharmacy
  category: pharmacy
  location: { lat: 35.7377, lng: 51.4127 }
  address: 2210 Valiasr St
  phone: 021 5550 0160
  hours: 24/7
  owner: saeed
  photos: [pharmacy-front]
