"""Demo data. Each <feature>_demo.py has seed_demo_data(household) and a SEED_ORDER."""
