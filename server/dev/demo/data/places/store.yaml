- name: کتاب برگ
  nameEn: Barg Books
  category: store
  location: { lat: 35.7128, lng: 51.4122 }
  address: 148 Karim Khan St
  phone: 021 5550 0129
  hours: Sa-Th 09:00-21:30; Fr 11:00-20:00
  owner: azadeh
  photos: [bookshelves, bookshop-front]
  reviews:
    - author: niloofar
      rating: 5
      daysAgo: 5.4
      text: I described a cover from my childhood and the bookseller found the book.
      reply: That was a fun one to track down.
    - author: sara
      rating: 5
      daysAgo: 13.3
      text: A wonderful poetry section and a good shelf of English paperbacks.
      photos: [bookshelves]
    - author: member
      rating: 5
      daysAgo: 9.2
      text: Went in for one book and left with four. The Thursday readings are free.
    - author: omid
      rating: 5
      daysAgo: 46.3
      text: کتاب‌فروش‌هایش واقعاً کتاب‌خوان‌اند و پیشنهادهای خوبی می‌دهند.

- name: گل‌فروشی یاس
  nameEn: Yas Flowers
  category: store
  location: { lat: 35.7289, lng: 51.4102 }
  address: 2 Asadabadi St
  phone: 021 5550 0130
  hours: Mo-Su 08:30-22:00
  owner: azadeh
  photos: [flower-stall]
  reviews:
    - author: sara
      rating: 5
      daysAgo: 6.2
      text: They wrap in plain paper, and my tulips lasted ten days.
      photos: [flower-stall]
    - author: kian
      rating: 4
      daysAgo: 21.2
      text: Made a beautiful bouquet in five minutes when I had forgotten an anniversary.

- name: سفال فیروزه
  nameEn: Firoozeh Pottery
  category: store
  location: { lat: 35.7092, lng: 51.4166 }
  address: 81 Nejatollahi St
  phone: 021 5550 0131
  hours: Sa-Th 10:00-20:00
  reviews:
    - author: sara
      rating: 5
      daysAgo: 27.2
      text: Turquoise bowls from Lalejin at fair prices. They pack them well for travel.
      photos: [pottery]
    - author: leila
      rating: 5
      daysAgo: 43.3
      text: Every plate is painted by hand, so no two match.

- name: پوشاک تار و پود
  nameEn: Tar o Pood Clothing
  category: store
  location: { lat: 35.7312, lng: 51.4139 }
  address: 2080 Valiasr St
  phone: 021 5550 0132
  hours: Mo-Su 10:30-22:00
  reviews:
    - author: niloofar
      rating: 4
      daysAgo: 19.4
      text: Linen coats by local designers, with free alterations.
      photos: [clothes-rail]
    - author: tara
      rating: 3
      daysAgo: 36.2
      text: طرح‌ها قشنگ است ولی سایزبندی کامل نیست.

- name: نوشت‌افزار مداد
  nameEn: Medad Stationery
  category: store
  location: { lat: 35.7206, lng: 51.4058 }
  address: میدان جهاد، پلاک ۱۱
  phone: 021 5550 0133
  hours: Sa-We 08:00-20:00; Th 08:00-14:00
  owner: saeed
  photos: [bookshop-front]

- name: سازفروشی مضراب
  nameEn: Mezrab Music
  category: store
  location: { lat: 35.7221, lng: 51.4188 }
  address: 40 Mirzaye Shirazi St
  phone: 021 5550 0134
  hours: Sa-Th 10:00-13:30,16:00-21:00
  reviews:
    - author: pouya
      rating: 5
      daysAgo: 29.5
      text: They let me try six instruments and then recommended the cheapest.
      photos: [instruments]
