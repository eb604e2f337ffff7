-- +goose Up
CREATE TABLE specialties (
    id           integer PRIMARY KEY, -- Also the display order.
    slug         text NOT NULL UNIQUE,
    name_ar      text NOT NULL,
    name_en      text NOT NULL,
    search_words text NOT NULL -- What patients type instead of the name.
);

-- Pediatrics is absent because a record belongs to the adult account holder.
INSERT INTO specialties (id, slug, name_ar, name_en, search_words) VALUES
    (1, 'general-practice', 'ممارسة عامة', 'General practice',
     'ممارس عام أسرة برد إنفلونزا سخونية حرارة gp practitioner family cold flu fever checkup'),
    (2, 'internal-medicine', 'باطنة', 'Internal medicine',
     'باطني باطنية ضغط سكر أنيميا إرهاق internist blood pressure anemia fatigue'),
    (3, 'cardiology', 'قلب وأوعية دموية', 'Cardiology',
     'أوعية ضغط شرايين خفقان كوليسترول cardiologist heart blood pressure palpitations cholesterol'),
    (4, 'dermatology', 'جلدية', 'Dermatology',
     'جلد تناسلية بشرة شعر حبوب حب شباب حساسية إكزيما صدفية أظافر dermatologist skin hair acne rash eczema nails'),
    (5, 'psychiatry', 'طب نفسي', 'Psychiatry',
     'نفسية نفساني اكتئاب قلق توتر أرق نوم وسواس إدمان psychiatrist mental depression anxiety stress sleep addiction'),
    (6, 'nutrition', 'تغذية علاجية', 'Clinical nutrition',
     'تخسيس رجيم ريجيم دايت سمنة نحافة وزن nutritionist dietitian diet weight obesity'),
    (7, 'obstetrics-gynecology', 'نساء وتوليد', 'Obstetrics and gynecology',
     'نسا توليد ولادة حمل دورة رحم تكيس إنجاب obgyn gynecologist gynaecology obstetrician women pregnancy period fertility'),
    (8, 'neurology', 'مخ وأعصاب', 'Neurology',
     'أعصاب عصبية صداع صرع دوخة تنميل neurologist brain nerves headache migraine epilepsy dizziness'),
    (9, 'orthopedics', 'عظام', 'Orthopedics',
     'عضم مفاصل ركبة ظهر ضهر رقبة كسور غضروف خشونة orthopaedics orthopedist bones joints knee back fracture'),
    (10, 'ent', 'أنف وأذن وحنجرة', 'Ear, nose and throat',
     'أذن ودن حنجرة زور لوز جيوب أنفية سمع ent otolaryngology sinuses tonsils hearing'),
    (11, 'gastroenterology', 'جهاز هضمي وكبد', 'Gastroenterology and liver',
     'كبد معدة قولون بطن حموضة إمساك إسهال مناظير gastroenterologist hepatology stomach colon digestive reflux'),
    (12, 'endocrinology', 'غدد صماء وسكر', 'Endocrinology and diabetes',
     'سكر سكري غدة درقية هرمونات endocrinologist thyroid hormones sugar'),
    (13, 'pulmonology', 'صدر وجهاز تنفسي', 'Chest and lungs',
     'صدرية جهاز رئة كحة ربو نهجان حساسية pulmonology pulmonologist respiratory cough asthma breathing'),
    (14, 'ophthalmology', 'عيون', 'Ophthalmology',
     'رمد عين نظر شبكية ophthalmologist eyes vision'),
    (15, 'urology', 'مسالك بولية', 'Urology',
     'بول بروستاتا حصوات مثانة ذكورة urologist andrology urine prostate bladder stones'),
    (16, 'nephrology', 'كلى', 'Nephrology',
     'كلية كلاوي غسيل أملاح nephrologist kidneys renal dialysis'),
    (17, 'rheumatology', 'روماتيزم ومناعة', 'Rheumatology',
     'مناعة روماتويد مفاصل نقرس ذئبة rheumatologist arthritis joints gout lupus autoimmune'),
    (18, 'oncology', 'أورام', 'Oncology',
     'ورم سرطان كيماوي oncologist cancer tumor chemotherapy'),
    (19, 'general-surgery', 'جراحة عامة', 'General surgery',
     'جراح عملية فتق مرارة بواسير surgeon operation hernia gallbladder hemorrhoids'),
    (20, 'physical-medicine', 'طب طبيعي وتأهيل', 'Physical medicine and rehabilitation',
     'علاج تأهيل إصابات ملاعب عضلات physiotherapy therapy sports injury muscles');

-- A row exists from the first submission on, so every column is complete.
-- Account deletion erases the personal columns and returns the row to 'draft'.
CREATE TABLE doctors (
    user_id            uuid PRIMARY KEY REFERENCES users (id),
    full_name_ar       text NOT NULL,
    full_name_en       text NOT NULL,
    sex                text NOT NULL CHECK (sex IN ('female', 'male')),
    specialty_id       integer NOT NULL REFERENCES specialties (id),
    syndicate_no       text NOT NULL,
    license_image_path text NOT NULL,
    photo_path         text,
    years_experience   integer NOT NULL CHECK (years_experience >= 0),
    fee_egp            integer NOT NULL CHECK (fee_egp >= 0),
    bio_ar             text NOT NULL,
    bio_en             text NOT NULL,
    languages          text[] NOT NULL,
    slot_minutes       integer NOT NULL DEFAULT 30 CHECK (slot_minutes IN (15, 20, 30)),
    status             text NOT NULL CHECK (status IN ('draft', 'pending_review', 'verified', 'rejected')),
    reject_reason      text,
    is_revoked         boolean NOT NULL DEFAULT false,
    submitted_at       timestamptz NOT NULL,
    search_text        text NOT NULL, -- Normalized name keywords, each preceded by a space.
    UNIQUE (user_id, specialty_id) -- The target of foreign keys that copy specialty_id.
);

-- Leading zeros do not make another syndicate number.
CREATE UNIQUE INDEX doctors_verified_syndicate_no ON doctors (ltrim(syndicate_no, '0')) WHERE status = 'verified';
CREATE INDEX doctors_syndicate_no ON doctors (ltrim(syndicate_no, '0'));
CREATE INDEX doctors_verified_specialty ON doctors (specialty_id, user_id) WHERE status = 'verified';
CREATE INDEX doctors_review_order ON doctors (status, submitted_at, user_id);

-- Unsubmitted edits. They stay apart from doctors so that a half-filled form
-- never changes what staff reviewed or what past patients see.
CREATE TABLE credential_drafts (
    user_id uuid PRIMARY KEY REFERENCES users (id),
    content jsonb NOT NULL
);

-- The columns are prefixed so that a query can select them beside its own.
CREATE VIEW doctor_summaries AS
SELECT doctors.user_id             AS doctor_user_id,
       doctors.full_name_ar        AS doctor_full_name_ar,
       doctors.full_name_en        AS doctor_full_name_en,
       doctors.sex                 AS doctor_sex,
       doctors.years_experience    AS doctor_years_experience,
       doctors.fee_egp             AS doctor_fee_egp,
       doctors.photo_path          AS doctor_photo_path,
       doctors.status = 'verified' AS doctor_is_verified,
       specialties.id              AS specialty_id,
       specialties.slug            AS specialty_slug,
       specialties.name_ar         AS specialty_name_ar,
       specialties.name_en         AS specialty_name_en
FROM doctors
JOIN specialties ON specialties.id = doctors.specialty_id;

-- +goose Down
DROP VIEW doctor_summaries;
DROP TABLE credential_drafts, doctors, specialties;
