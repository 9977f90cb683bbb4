# The boundaries and stop positions are sketches, not survey data. A boundary lists [lng, lat].
neighborhoods:
  - name: یوسف‌آباد
    nameEn: Yousef Abad
    center: { lat: 35.731, lng: 51.406 }
    boundary:
      [
        [51.398, 35.729],
        [51.405, 35.727],
        [51.405, 35.723],
        [51.411, 35.723],
        [51.412, 35.728],
        [51.41, 35.742],
        [51.4, 35.742],
        [51.398, 35.729],
      ]
  - name: جهاد
    nameEn: Jahad
    center: { lat: 35.7235, lng: 51.402 }
    boundary:
      [
        [51.396, 35.718],
        [51.409, 35.718],
        [51.411, 35.723],
        [51.405, 35.723],
        [51.405, 35.727],
        [51.398, 35.729],
        [51.396, 35.718],
      ]
  - name: ساعی
    nameEn: Saeei
    center: { lat: 35.735, lng: 51.416 }
    boundary:
      [[51.412, 35.728], [51.423, 35.728], [51.422, 35.742], [51.41, 35.742], [51.412, 35.728]]
  - name: سنائی
    nameEn: Sanaei
    center: { lat: 35.721, lng: 51.421 }
    boundary:
      [[51.417, 35.715], [51.426, 35.715], [51.423, 35.728], [51.417, 35.728], [51.417, 35.715]]
  - name: بهجت‌آباد
    nameEn: Behjat Abad
    center: { lat: 35.72, lng: 51.413 }
    boundary:
      [
        [51.408, 35.715],
        [51.417, 35.715],
        [51.417, 35.728],
        [51.412, 35.728],
        [51.411, 35.723],
        [51.409, 35.718],
        [51.408, 35.715],
      ]
  - name: ولیعصر
    nameEn: Valiasr
    center: { lat: 35.709, lng: 51.412 }
    boundary:
      [[51.405, 35.704], [51.419, 35.704], [51.417, 35.715], [51.408, 35.715], [51.405, 35.704]]

stops:
  - kind: metro
    name: میدان جهاد
    nameEn: Meydan-e Jahad
    location: { lat: 35.7221, lng: 51.4085 }
  - kind: metro
    name: میدان ولیعصر
    nameEn: Meydan-e Valiasr
    location: { lat: 35.7115, lng: 51.407 }
  - kind: metro
    name: میرزای شیرازی
    nameEn: Mirzaye Shirazi
    location: { lat: 35.7285, lng: 51.417 }
  - kind: metro
    name: هفت تیر
    nameEn: Haft-e Tir
    location: { lat: 35.716, lng: 51.426 }
  - kind: bus
    name: فتحی شقاقی
    nameEn: Fathi Shaghaghi
    location: { lat: 35.7261, lng: 51.4072 }
  - kind: bus
    name: میدان سلماس
    nameEn: Salmas Square
    location: { lat: 35.7262, lng: 51.4028 }
  - kind: bus
    name: میدان فرهنگ
    nameEn: Farhang Square
    location: { lat: 35.7312, lng: 51.4068 }
  - kind: bus
    name: پارک شفق
    nameEn: Shafagh Park
    location: { lat: 35.7335, lng: 51.4072 }
  - kind: bus
    name: جهان‌آرا
    nameEn: Jahan Ara
    location: { lat: 35.7325, lng: 51.4015 }
  - kind: bus
    name: میدان اسدآبادی
    nameEn: Asadabadi Square
    location: { lat: 35.7385, lng: 51.405 }
  - kind: bus
    name: پارک ساعی
    nameEn: Saeei Park
    location: { lat: 35.736, lng: 51.4112 }
  - kind: bus
    name: میدان آرژانتین
    nameEn: Argentina Square
    location: { lat: 35.7375, lng: 51.4165 }
  - kind: bus
    name: بهشتی
    nameEn: Beheshti
    location: { lat: 35.729, lng: 51.4128 }
  - kind: bus
    name: مطهری
    nameEn: Motahari
    location: { lat: 35.7238, lng: 51.414 }
  - kind: bus
    name: فاطمی
    nameEn: Fatemi
    location: { lat: 35.7202, lng: 51.4035 }
  - kind: bus
    name: زرتشت
    nameEn: Zartosht
    location: { lat: 35.717, lng: 51.409 }
  - kind: bus
    name: سنائی
    nameEn: Sanaei
    location: { lat: 35.7195, lng: 51.4205 }
  - kind: bus
    name: قائم‌مقام
    nameEn: Ghaem Magham
    location: { lat: 35.725, lng: 51.4212 }
  - kind: bus
    name: کریم‌خان
    nameEn: Karim Khan
    location: { lat: 35.7142, lng: 51.4135 }
  - kind: bus
    name: طالقانی
    nameEn: Taleghani
    location: { lat: 35.7068, lng: 51.4115 }
