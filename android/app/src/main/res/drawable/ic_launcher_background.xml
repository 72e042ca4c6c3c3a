<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="270" android:startColor="#1556AD" android:endColor="#0E1F38" />
</shape>
