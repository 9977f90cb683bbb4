- name: نانوایی سحر
  nameEn: Sahar Bakery
  category: bakery
  location: { lat: 35.7286, lng: 51.40616 }
  address: 3 Chehel Sotoun St
  phone: 021 5550 0119
  hours: Mo-Su 05:30-09:30,11:30-14:00,16:00-21:00
  owner: behrouz
  photos: [bread-shelves, barbari]
  menu:
    - name: Barbari
      price: 150000
      description: With sesame
    - name: Sangak
      price: 200000
      description: Baked on pebbles
    - name: Shirmal
      price: 450000
      description: Sweet milk bread
    - name: Barley loaf
      price: 750000
  reviews:
    - author: maryam
      rating: 5
      daysAgo: 1.1
      text: The sesame barbari never makes it home in one piece.
      photos: [barbari]
    - author: tara
      rating: 5
      daysAgo: 3.1
      text: نان‌هایش همیشه داغ و برشته است و صف هم زود جلو می‌رود.
    - author: sara
      rating: 5
      daysAgo: 29.3
      text: There is a separate line for one loaf, which saves my mornings.
    - author: babak
      rating: 4
      daysAgo: 42.2
      text: Very good bread. Check the hours, because they close between bakes.
    - author: member
      rating: 5
      daysAgo: 52.4
      text: Warm shirmal at six in the morning is the best reason to live on this street.

- name: شیرینی نبات
  nameEn: Nabat Pastry
  category: bakery
  location: { lat: 35.7318, lng: 51.4021 }
  address: 88 Jahan Ara St
  phone: 021 5550 0120
  hours: Mo-Su 09:00-22:00
  menu:
    - name: Cream puffs, 1 kg
      price: 4800000
    - name: Chickpea cookies, 500 g
      price: 2600000
    - name: Birthday cake, 1 kg
      price: 6500000
      description: Order one day ahead
  reviews:
    - author: shirin
      rating: 5
      daysAgo: 1.8
      text: نان خامه‌ای‌اش سبک و تازه است و شیرینی‌اش دل را نمی‌زند.
      photos: [pastry-shelves]
    - author: leila
      rating: 4
      daysAgo: 6.1
      text: The birthday cake was ready on time and looked just like my sketch.
      photos: [cake]

- name: بربری آفتاب
  nameEn: Aftab Barbari
  category: bakery
  location: { lat: 35.7197, lng: 51.4148 }
  address: خیابان حافظ، کوچهٔ یکم
  menu:
    - name: بربری ساده
      price: 100000
    - name: بربری کنجدی
      price: 150000
  reviews:
    - author: omid
      rating: 4
      daysAgo: 20.1
      text: بربری‌اش خوب است ولی ساعت کارش معلوم نیست.
      photos: [barbari]

- name: نان و شیرینی گندم
  nameEn: Gandom Bakehouse
  category: bakery
  location: { lat: 35.7386, lng: 51.4172 }
  address: 5 Alvand St
  phone: 021 5550 0122
  hours: Mo-Su 07:00-21:00
  owner: behrouz
  photos: [bakery-front, bread-shelves]
  menu:
    - name: Sourdough loaf
      price: 1600000
    - name: Baguette
      price: 550000
    - name: Pistachio croissant
      price: 1800000
  reviews:
    - author: sara
      rating: 5
      daysAgo: 16.2
      text: Real sourdough, and the pistachio croissants sell out by ten.
      photos: [croissant]
    - author: reza
      rating: 3
      daysAgo: 38.4
      text: Good bread at twice the usual price.

- name: قنادی هل و گلاب
  nameEn: Hel o Golab Sweets
  category: bakery
  location: { lat: 35.7183, lng: 51.4231 }
  address: خیابان کریم‌خان، پلاک ۵۷
  phone: 021 5550 0123
  hours: Mo-Su 09:30-21:30
  owner: azadeh
  photos: [cake, pastry-shelves]
  menu:
    - name: باقلوای یزدی، نیم کیلو
      price: 4200000
    - name: کیک یزدی، یک کیلو
      price: 2900000
