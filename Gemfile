source 'https://rubygems.org'

ruby '>= 3.1'

gem 'cocoapods', '~> 1.16'

# CocoaPods requires these, and Ruby no longer ships them as default gems.
gem 'benchmark'
gem 'bigdecimal'
gem 'logger'
gem 'mutex_m'
gem 'nkf'
